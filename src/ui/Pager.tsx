import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';

interface PagerTarget<T> {
  label: string;
  /** Undefined disables the button. */
  value: T | undefined;
}

interface PagerProps<T> {
  previous: PagerTarget<T>;
  next: PagerTarget<T>;
  onChange(value: T): void;
  children: ReactNode;
}

/** Previous and next buttons on either side of the current value. */
export function Pager<T>({ previous, next, onChange, children }: PagerProps<T>) {
  function renderButton({ label, value }: PagerTarget<T>, icon: 'chevron-left' | 'chevron-right'): ReactNode {
    return (
      <Button
        iconOnly
        variant="secondary"
        icon={icon}
        label={label}
        disabled={value === undefined}
        onPress={() => value !== undefined && onChange(value)}
      />
    );
  }

  return (
    <View style={styles.pager}>
      {renderButton(previous, 'chevron-left')}
      <View style={styles.value}>{children}</View>
      {renderButton(next, 'chevron-right')}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  value: { flex: 1, gap: 4 },
});
