import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme/context';
import { RADIUS } from './theme/tokens';

interface BannerProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  /** Plain buttons that lead to the fix. */
  children?: ReactNode;
  testID?: string;
}

/** An inline notice. */
export function Banner({ icon, message, isError, children, testID }: BannerProps) {
  const colors = useColors();
  return (
    <View
      testID={testID}
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors.tint }]}
    >
      <View style={styles.body}>
        <Icon name={icon} color={isError ? colors.danger : colors.onTint} />
        <Text size={13.5} maxScale={1.6} style={styles.message}>
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function ErrorBanner({ message }: { message: string }) {
  return <Banner isError icon="alert-circle" message={message} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, padding: 16 },
  body: { flexDirection: 'row', gap: 12 },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    marginBottom: -12,
  },
});
