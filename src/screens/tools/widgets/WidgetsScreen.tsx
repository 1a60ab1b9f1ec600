import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { getWidgetEntry } from '../../../domain/widgets/entries';
import { buildWidgetTimeline } from '../../../domain/widgets/timeline';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import { selectTimesSource } from '../../../state/prayer/selectors';
import { createWidgetSource } from '../../../state/widgets/widgetSource';
import { Card } from '../../../ui/Card';
import { ScrollContent } from '../../../ui/ScrollContent';
import { SectionHeader } from '../../../ui/SectionHeader';
import { StackScreen } from '../../../ui/StackScreen';
import { StarNumber } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { MissingTimes } from '../../shared/prayer/MissingTimes';
import { useNow } from '../../shared/useNow';
import { DailyVersePreview, NextPrayerPreview, TodayTimesPreview } from './WidgetPreviews';

const STEPS =
  Platform.OS === 'ios'
    ? (['hold', 'iosAdd', 'choose', 'iosLockScreen'] as const)
    : (['hold', 'androidAdd', 'choose'] as const);

/** Shows the three widgets with the user's own data, and how to add one. */
export function WidgetsScreen() {
  const { t } = useTranslation('widgets');
  const store = useAppStore();
  const now = useNow();
  // Renders again when a calendar arrives.
  useAppSelector(selectTimesSource);
  const timeline = buildWidgetTimeline(createWidgetSource(store.getState(), now), now);
  const prayerEntry = getWidgetEntry(timeline, 'NextPrayer', now);
  const verseEntry = getWidgetEntry(timeline, 'DailyVerse', now);

  return (
    <StackScreen title={t('title')}>
      <ScrollContent>
        {prayerEntry.kind === 'prayer' ? (
          <>
            <SectionHeader title={t('nextPrayer')} />
            <NextPrayerPreview entry={prayerEntry} />
            <SectionHeader title={t('todayTimes')} />
            <TodayTimesPreview entry={prayerEntry} />
          </>
        ) : (
          <MissingTimes />
        )}
        <SectionHeader title={t('dailyVerse')} />
        {verseEntry.kind === 'verse' && <DailyVersePreview entry={verseEntry} />}
        <Card testID="widget-steps" title={t('howToAdd')}>
          {STEPS.map((step, index) => (
            <View key={step} style={styles.step}>
              <StarNumber value={index + 1} />
              <Text size={14} maxScale={1.6} style={styles.stepText}>
                {t(`steps.${step}`)}
              </Text>
            </View>
          ))}
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stepText: { flex: 1 },
});
