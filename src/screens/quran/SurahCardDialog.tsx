import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSurah, locateVerse } from '../../content/quran';
import { listSurahVirtues } from '../../content/virtues';
import type { Surah } from '../../domain/quran/types';
import { formatNumberRange } from '../../domain/quran/verseKey';
import type { Virtue } from '../../domain/quran/virtue';
import { useFormat } from '../../i18n/useFormat';
import { ArabicText } from '../../ui/ArabicText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';
import { NarrationCitation } from '../shared/NarrationCitation';
import { useQuranLabels } from './useQuranLabels';

function SurahFacts({ surah }: { surah: Surah }) {
  const { t } = useTranslation('quran');
  const { formatDigits } = useFormat();
  const { tint } = useColors();
  const first = locateVerse({ surah: surah.number, ayah: 1 });
  const last = locateVerse({ surah: surah.number, ayah: surah.verseCount });
  const facts = [
    { label: t('card.revelation'), value: t(`revelation.${surah.revelation}`) },
    { label: t('card.verses'), value: formatDigits(surah.verseCount) },
    { label: t('card.juz'), value: formatDigits(formatNumberRange(first.juz, last.juz)) },
    { label: t('card.pages'), value: formatDigits(formatNumberRange(first.page, last.page)) },
  ];
  return (
    <View style={[styles.facts, { backgroundColor: tint }]}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="caption" maxScale={1.1} tone="soft" centered>
            {label}
          </Text>
          <Text variant="heading" maxScale={1.1} centered>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

function VirtueCard({ virtue }: { virtue: Virtue }) {
  const { t } = useTranslation('quran');
  const { language } = useFormat();
  return (
    <Card testID="virtue" title={t(`card.kinds.${virtue.kind}`)} style={styles.virtue}>
      <ArabicText passages={[virtue]} size={19} />
      {language === 'tr' && (
        <Text size={14} maxScale={1.5}>
          {virtue.meaning}
        </Text>
      )}
      <NarrationCitation citation={virtue.citation} grade={virtue.narration.grade} />
      {virtue.notes.map((note) => (
        <Text key={note.tr} variant="caption" maxScale={1.5} tone="soft">
          {note[language]}
        </Text>
      ))}
    </Card>
  );
}

/** A surah's facts and the narrations about it. */
export function SurahCardDialog({ surah, onClose }: { surah: number; onClose(): void }) {
  const { t } = useTranslation(['quran', 'common']);
  const { formatSurahTitle } = useQuranLabels();
  const isTurkish = useFormat().language === 'tr';
  const details = getSurah(surah);
  const virtues = listSurahVirtues(surah);
  return (
    <Dialog
      title={formatSurahTitle(surah)}
      onClose={onClose}
      actions={[<Button key="close" label={t('common:close')} onPress={onClose} />]}
    >
      {isTurkish && (
        <Text size={14} maxScale={1.3} centered>
          {t('card.nameMeaning', { meaning: details.nameMeaning })}
        </Text>
      )}
      <SurahFacts surah={details} />
      {virtues.map((virtue) => (
        <VirtueCard key={virtue.citation.tr} virtue={virtue} />
      ))}
      {virtues.length === 0 && <Banner icon="information-outline" message={t('card.noVirtues')} />}
      {virtues.length > 0 && isTurkish && (
        <Text variant="caption" maxScale={1.3} tone="soft" centered>
          {t('card.translationNote')}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: 8,
    borderRadius: RADIUS.chip,
  },
  virtue: { gap: 8 },
});
