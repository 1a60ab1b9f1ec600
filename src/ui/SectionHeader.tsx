import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={[styles.header, action ? styles.withAction : styles.withoutAction]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingStart: 8 },
  withAction: { marginVertical: -8 },
  withoutAction: { marginTop: 4 },
  title: { flexGrow: 1, flexShrink: 1 },
});
