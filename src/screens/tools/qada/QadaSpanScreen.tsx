import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { countOwedDays, type DateInput, EXEMPT_DAYS_RANGE, parseSpan } from '../../../domain/qada/span';
import { addToTally, QADA_COUNT_RANGE, QADA_PRAYERS, type QadaPrayer } from '../../../domain/qada/tally';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectQadaTally } from '../../../state/qada/qada';
import { updateQada } from '../../../state/qada/qadaActions';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { ScrollContent } from '../../../ui/ScrollContent';
import { StackScreen } from '../../../ui/StackScreen';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import type { ScreenProps } from '../../routes';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { useToday } from '../../shared/useNow';
import { useUndoToast } from '../../shared/useUndoToast';
import { DateFields } from './DateFields';
import { useQadaPrayerName } from './useQadaPrayerName';

const EMPTY_DATE: DateInput = { day: '', month: '', year: '' };

export function QadaSpanScreen({ navigation }: ScreenProps<'QadaSpan'>) {
  const { t } = useTranslation('tools');
  const { formatNumber } = useFormat();
  const getPrayerName = useQadaPrayerName();
  const dispatchWithUndo = useUndoToast();
  const scrollRef = useRef<ScrollView>(null);
  const [start, setStart] = useState(EMPTY_DATE);
  const [end, setEnd] = useState(EMPTY_DATE);
  const [prayers, setPrayers] = useState<readonly QadaPrayer[]>(QADA_PRAYERS);
  const [exemptDays, setExemptDays] = useState(0);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(start !== EMPTY_DATE || end !== EMPTY_DATE);

  const span = parseSpan(start, end, useToday());
  const dateErrors = hasSubmitted && !span.ok ? span : { startError: null, endError: null };
  const owed = span.ok ? countOwedDays(span.dayCount, exemptDays) : 0;
  const exceedsLimit = useAppSelector((state) =>
    prayers.some((prayer) => selectQadaTally(state, prayer).owed + owed > QADA_COUNT_RANGE.max),
  );
  const formError =
    (prayers.length === 0 && t('span.noPrayer')) || (exceedsLimit && t('span.overLimit', QADA_COUNT_RANGE));

  function togglePrayer(prayer: QadaPrayer): void {
    setPrayers(prayers.includes(prayer) ? prayers.filter((other) => other !== prayer) : [...prayers, prayer]);
  }

  function addSpan(): void {
    setHasSubmitted(true);
    if (!span.ok) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      return;
    }
    dispatchWithUndo(
      updateQada(prayers, (tally) => addToTally(tally, { owed })),
      t('span.added', { total: owed * prayers.length }),
    );
    allowLeaving();
    navigation.popTo('Qada');
  }

  return (
    <StackScreen
      title={t('span.title')}
      footer={
        <>
          {(formError || span.ok) && (
            <Text
              aria-live="polite"
              variant="label"
              size={14}
              maxScale={1.2}
              tone={formError ? 'danger' : 'action'}
              centered
            >
              {formError || t('span.summary', { owed })}
            </Text>
          )}
          <Button label={t('span.add')} disabled={Boolean(formError)} onPress={addSpan} />
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        <Text tone="soft" size={14} maxScale={1.3} style={styles.intro}>
          {t('span.intro')}
        </Text>
        <DateFields title={t('span.start')} value={start} error={dateErrors.startError} onChange={setStart} />
        <DateFields title={t('span.end')} value={end} error={dateErrors.endError} onChange={setEnd} />
        <Card title={t('span.prayers')}>
          <View style={styles.chips}>
            {QADA_PRAYERS.map((prayer) => (
              <Chip
                key={prayer}
                label={getPrayerName(prayer)}
                selected={prayers.includes(prayer)}
                onPress={() => togglePrayer(prayer)}
                style={styles.chip}
              />
            ))}
          </View>
        </Card>
        <Card title={t('span.exempt')}>
          <Stepper
            label={t('span.exempt')}
            value={exemptDays}
            valueText={exemptDays === 0 ? t('span.noExemptDays') : formatNumber(exemptDays)}
            range={EXEMPT_DAYS_RANGE}
            onChange={setExemptDays}
          />
          <Text variant="caption" tone="soft">
            {t('span.exemptHint')}
          </Text>
        </Card>
      </ScrollContent>
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1, minWidth: '30%' },
});
