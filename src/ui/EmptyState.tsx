import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Star } from './Star';
import { Text } from './Text';
import { useColors } from './theme/context';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty, offline or error state: what happened, and what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <Star size={84} fill={colors.tint}>
        <Icon name={icon} size={32} color={colors.onTint} />
      </Star>
      <Text role="heading" variant="title" size={17} maxScale={1.7} centered>
        {title}
      </Text>
      <Text tone="soft" size={14} centered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingVertical: 24, paddingHorizontal: 12 },
  message: { maxWidth: 320, marginBottom: 8 },
});
