import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_SCALE_RANGE } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { settingsChanged } from '../../state/settings';
import { Chip } from '../../ui/Chip';

export function TextSizeButtons({ setting }: { setting: 'fontScale' | 'counterFontScale' }) {
  const { t } = useTranslation('common');
  const dispatch = useAppDispatch();
  const scale = useAppSelector((state) => state.settings[setting]);
  const { min, max, step } = TEXT_SCALE_RANGE;
  const changeScale = (difference: number) =>
    dispatch(settingsChanged({ [setting]: Number((scale + difference).toFixed(1)) }));
  return (
    <View style={styles.buttons}>
      <Chip
        compact
        label={t('textSize.smallerSymbol')}
        aria-label={t('textSize.smaller')}
        disabled={scale <= min}
        onPress={() => changeScale(-step)}
      />
      <Chip
        compact
        label={t('textSize.largerSymbol')}
        aria-label={t('textSize.larger')}
        disabled={scale >= max}
        onPress={() => changeScale(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 4 } });
