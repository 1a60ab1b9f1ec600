import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listEditions } from '../../content/quran';
import { TEXT_SCALE_RANGE } from '../../domain/settings';
import { useFormat } from '../../i18n/useFormat';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { settingsChanged } from '../../state/settings';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { DirectionView } from '../../ui/direction';
import { useTheme } from '../../ui/theme/context';
import { MIN_TOUCH_SIZE } from '../../ui/theme/tokens';
import { ReadingToolbar } from '../shared/ReadingToolbar';
import { LabelledSetting } from './LabelledSetting';
import { VersePreview } from './VersePreview';

// The slider works in whole percentages, which have no floating-point error.
function toPercent(scale: number): number {
  return Math.round(scale * 100);
}

export function ReadingSettingsCard() {
  const [isSliding, setSliding] = useState(false);
  return (
    <Card>
      <VersePreview isHeightLocked={isSliding} />
      <TextSizeSlider onSlidingChange={setSliding} />
      <ReadingToolbar />
      {listEditions().length > 1 && <EditionChoice />}
    </Card>
  );
}

function TextSizeSlider({ onSlidingChange }: { onSlidingChange(isSliding: boolean): void }) {
  const { t } = useTranslation('settings');
  const { formatPercent, joinDetails } = useFormat();
  const { palette, direction } = useTheme();
  const dispatch = useAppDispatch();
  const percent = toPercent(useAppSelector((state) => state.settings.fontScale));
  const minPercent = toPercent(TEXT_SCALE_RANGE.min);
  const maxPercent = toPercent(TEXT_SCALE_RANGE.max);
  return (
    <LabelledSetting label={joinDetails(t('textSize'), formatPercent(percent, 100))}>
      {/* Platforms differ in whether a slider follows its parent's direction; `inverted` is the same on all. */}
      <DirectionView direction="ltr">
        <Slider
          aria-label={t('textSize')}
          aria-valuemin={minPercent}
          aria-valuemax={maxPercent}
          aria-valuenow={percent}
          inverted={direction === 'rtl'}
          minimumValue={minPercent}
          maximumValue={maxPercent}
          step={toPercent(TEXT_SCALE_RANGE.step)}
          value={percent}
          tapToSeek
          onValueChange={(value) => dispatch(settingsChanged({ fontScale: value / 100 }))}
          onSlidingStart={() => onSlidingChange(true)}
          onSlidingComplete={() => onSlidingChange(false)}
          minimumTrackTintColor={palette.action}
          maximumTrackTintColor={palette.strongTint}
          thumbTintColor={palette.action}
          style={styles.slider}
        />
      </DirectionView>
    </LabelledSetting>
  );
}

function EditionChoice() {
  const { t } = useTranslation(['settings', 'quran']);
  const dispatch = useAppDispatch();
  return (
    <LabelledSetting label={t('edition')}>
      <ChipGroup
        label={t('edition')}
        options={listEditions().map((value) => ({ value, label: t(`quran:editions.${value}`) }))}
        value={useAppSelector((state) => state.settings.meaningEdition)}
        onChange={(meaningEdition) => dispatch(settingsChanged({ meaningEdition }))}
      />
    </LabelledSetting>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
