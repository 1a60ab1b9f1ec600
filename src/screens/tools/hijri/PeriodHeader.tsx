import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';

interface PeriodHeaderProps {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  onStep(offset: -1 | 1): void;
}

/** The name of a month or a year, between buttons for the previous and the next one. */
export function PeriodHeader({ title, subtitle, previousLabel, nextLabel, onStep }: PeriodHeaderProps) {
  return (
    <View style={styles.header}>
      <Button iconOnly icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <View style={styles.titles}>
        <Text role="heading" aria-live="polite" variant="title" size={17} maxScale={1.2} centered>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="soft" maxScale={1.2} centered>
            {subtitle}
          </Text>
        )}
      </View>
      <Button iconOnly icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
