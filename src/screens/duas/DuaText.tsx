import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dua } from '../../domain/duas/types';
import { useAppSelector } from '../../state/hooks';
import { selectLayers } from '../../state/settings';
import { LayeredText } from '../../ui/LayeredText';
import { Ornament } from '../../ui/Ornament';
import { Text } from '../../ui/Text';

// About three lines of Arabic, vowel signs included. Longer text is easier to read from a straight margin.
const MAX_CENTERED_LENGTH = 170;

interface DuaTextProps {
  dua: Dua;
  title: string;
  /** How many times the dua is recited in the category that it was opened from. */
  count: number;
  meaningCredit: string;
}

export function DuaText({ dua, title, count, meaningCredit }: DuaTextProps) {
  const { t } = useTranslation(['duas', 'dhikr']);
  const layers = useAppSelector(selectLayers);
  const scale = useAppSelector((state) => state.settings.fontScale);
  const isCentered = dua.arabic.length <= MAX_CENTERED_LENGTH;
  const hasCategoryCount = count !== (dua.defaultCount ?? 1);
  const times = t('dhikr:times', { count });
  return (
    <View style={styles.text}>
      <View>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        {(count > 1 || hasCategoryCount) && (
          <Text variant="label" tone="mark" centered>
            {hasCategoryCount ? t('page.categoryCount', { times }) : times}
          </Text>
        )}
      </View>
      <Ornament />
      <LayeredText
        passages={dua.verses ?? [dua]}
        reading={dua.reading}
        meaning={dua.meaning}
        layers={layers}
        scale={scale}
        centered={isCentered}
      />
      {layers.meaning && (
        <Text variant="caption" size={12} maxScale={1.4} tone="soft" centered={isCentered}>
          {meaningCredit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ text: { gap: 8, paddingHorizontal: 4, paddingVertical: 8 } });
