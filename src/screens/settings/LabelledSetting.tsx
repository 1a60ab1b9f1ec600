import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';

export function LabelledSetting({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.setting}>
      <Text variant="label" tone="action">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ setting: { gap: 8 } });
