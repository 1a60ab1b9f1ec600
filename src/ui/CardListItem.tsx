import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a FlashList whose rows together look like a ListCard. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps) {
  return (
    <Card style={[styles.item, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: 4, paddingBottom: 4, marginBottom: 12, gap: 0 },
  joinedAbove: { paddingTop: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { paddingBottom: 0, marginBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
