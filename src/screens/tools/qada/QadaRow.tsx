import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  addToTally,
  completeOnePrayer,
  getCompletedFraction,
  QADA_COUNT_RANGE,
  type QadaPrayer,
  type QadaTally,
} from '../../../domain/qada/tally';
import { useAppSelector } from '../../../state/hooks';
import { selectQadaTally } from '../../../state/qada/qada';
import { Button } from '../../../ui/Button';
import { Icon, type IconName } from '../../../ui/Icon';
import { ProgressRing } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/context';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useIsNarrowLayout } from '../../../ui/windowLayout';
import { useQadaPrayerName } from './useQadaPrayerName';

/** Below this window width, the buttons go under the count. */
const MIN_SINGLE_LINE_WIDTH = 360;

const PRAYER_ICONS: Record<QadaPrayer, IconName> = {
  imsak: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'sun-angle',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
  witr: 'star-crescent',
};

interface QadaRowProps {
  prayer: QadaPrayer;
  onUpdate(update: (tally: QadaTally) => QadaTally): void;
  onEdit(): void;
}

export function QadaRow({ prayer, onUpdate, onEdit }: QadaRowProps) {
  const { t } = useTranslation('tools');
  const colors = useColors();
  const { width } = useWindowDimensions();
  const isStacked = useIsNarrowLayout() || width < MIN_SINGLE_LINE_WIDTH;
  const name = useQadaPrayerName()(prayer);
  const tally = useAppSelector((state) => selectQadaTally(state, prayer));
  const formatOwed = ({ owed }: QadaTally) => (owed === 0 ? t('qada.noneOwed') : t('qada.owed', { owed }));

  function updateAndAnnounce(update: (tally: QadaTally) => QadaTally): void {
    onUpdate(update);
    AccessibilityInfo.announceForAccessibility(formatOwed(update(tally)));
  }

  return (
    <View testID={`qada-${prayer}`} style={[styles.row, !isStacked && styles.singleLine]}>
      <Touchable accessibilityHint={t('qada.editHint')} onPress={onEdit} style={styles.summary}>
        <ProgressRing fraction={getCompletedFraction(tally)} size={44}>
          <Icon name={PRAYER_ICONS[prayer]} size={20} color={colors.action} />
        </ProgressRing>
        <View style={styles.shrinking}>
          <Text variant="heading" maxScale={1.5}>
            {name}
          </Text>
          <View style={styles.count}>
            <Text variant="caption" size={13} tone="soft" maxScale={1.5} style={styles.shrinking}>
              {formatOwed(tally)}
            </Text>
            <Icon name="pencil-outline" size={14} color={colors.soft} />
          </View>
        </View>
      </Touchable>
      <View style={styles.controls}>
        <Button
          iconOnly
          icon="plus"
          variant="secondary"
          label={t('qada.addLabel', { prayer: name })}
          disabled={tally.owed >= QADA_COUNT_RANGE.max}
          onPress={() => updateAndAnnounce((current) => addToTally(current, { owed: 1 }))}
        />
        <Button
          label={t('qada.complete')}
          aria-label={t('qada.completeLabel', { prayer: name })}
          disabled={tally.owed === 0}
          onPress={() => updateAndAnnounce(completeOnePrayer)}
          style={[styles.complete, isStacked && styles.stretched]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 12 },
  singleLine: { flexDirection: 'row', gap: 4 },
  shrinking: { flexShrink: 1 },
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stretched: { flexGrow: 1 },
  complete: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
});
