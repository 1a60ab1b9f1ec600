import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IsoDate } from '../../domain/dates';
import type { HijriDate } from '../../domain/hijri/calendar';
import { formatHijriDate, formatRegionName } from '../../i18n/prayerFormat';
import { useFormat } from '../../i18n/useFormat';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRegion } from '../../state/prayer/selectors';
import { settingsChanged } from '../../state/settings';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors, useTheme } from '../../ui/theme/context';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';

/** The window width at which most pairs of dates fit one line, at the default text size. */
const MIN_SINGLE_LINE_WIDTH = 360;

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** The region, both dates and the mute button. */
export function RegionBar({ date, hijriDate }: { date: IsoDate; hijriDate: HijriDate }) {
  const { t } = useTranslation('prayer');
  const { language, formatDate, joinDetails } = useFormat();
  const navigation = useNavigation();
  const region = useAppSelector(selectRegion);
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_LINE_WIDTH * useTheme().fontScale;
  const dates = [formatDate(date, { withWeekday: true }), formatHijriDate(hijriDate, language)];
  return (
    <View style={styles.bar}>
      <Touchable
        testID="home-region"
        onPress={() => navigation.navigate(region ? 'PrayerSettings' : 'RegionPicker')}
        style={styles.region}
      >
        <Icon name="map-marker" />
        <View style={styles.titles}>
          <Text variant="title" size={16.5} maxScale={1.3}>
            {region ? formatRegionName(region, language) : t('picker.title')}
          </Text>
          <Text variant="caption" tone="soft" maxScale={1.3}>
            {isNarrow ? dates.join('\n') : joinDetails(...dates.map(preventLineBreaks))}
          </Text>
        </View>
      </Touchable>
      <MuteButton />
    </View>
  );
}

function MuteButton() {
  const { t } = useTranslation('prayer');
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector((state) => state.settings.adhanMuted);

  function toggleMute(): void {
    dispatch(settingsChanged({ adhanMuted: !isMuted }));
    showToast(t(isMuted ? 'home.unmuted' : 'home.muted'));
  }

  return (
    <Button
      iconOnly
      variant={isMuted ? 'primary' : 'plain'}
      icon={isMuted ? 'volume-off' : 'volume-high'}
      label={t(isMuted ? 'home.unmute' : 'home.mute')}
      onPress={toggleMute}
      style={!isMuted && { backgroundColor: colors.divider }}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 16,
    paddingBottom: 8,
  },
  region: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
