import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGES } from '../../domain/language';
import { ACCENT_NAMES, THEME_MODES } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { settingsChanged } from '../../state/settings';
import { ChipGroup } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/Star';
import { useColors, useTheme } from '../../ui/theme/context';
import { ACCENT_COLORS } from '../../ui/theme/palette';
import { MIN_TOUCH_SIZE } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_NAMES = { tr: 'Türkçe', ar: 'العربية' };

export function LanguageChoice() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  return (
    <ChipGroup
      label={t('language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useAppSelector((state) => state.settings.language)}
      onChange={(language) => dispatch(settingsChanged({ language }))}
    />
  );
}

export function ThemeChoice() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  return (
    <ChipGroup
      label={t('theme')}
      options={THEME_MODES.map((value) => ({ value, label: t(`themes.${value}`) }))}
      value={useAppSelector((state) => state.settings.theme)}
      onChange={(theme) => dispatch(settingsChanged({ theme }))}
    />
  );
}

export function AccentChoice() {
  const { t } = useTranslation('settings');
  const { palette } = useTheme();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const selectedAccent = useAppSelector((state) => state.settings.accent);
  return (
    <View role="radiogroup" aria-label={t('accent')} style={styles.swatches}>
      {ACCENT_NAMES.map((accent) => {
        const isSelected = accent === selectedAccent;
        return (
          <Touchable
            key={accent}
            role="radio"
            aria-label={t(`accents.${accent}`)}
            aria-checked={isSelected}
            onPress={() => dispatch(settingsChanged({ accent }))}
          >
            <Star
              size={MIN_TOUCH_SIZE}
              fill={ACCENT_COLORS[accent]}
              stroke={isSelected ? colors.text : ACCENT_COLORS[accent]}
            >
              {isSelected && <Icon name="check" color={palette.onAccent} />}
            </Star>
          </Touchable>
        );
      })}
    </View>
  );
}

// The negative margin fits six swatches in a card on a 320-point screen.
const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -4 },
});
