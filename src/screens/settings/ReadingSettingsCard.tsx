import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listEditions } from '../../content/quran';
import { TEXT_SCALE_RANGE } from '../../domain/settings';
import { useFormat } from '../../i18n/useFormat';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { settingsChanged } from '../../state/settings';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { Slider } from '../../ui/Slider';
import { LayerChips } from '../shared/LayerChips';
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
      <LayerChips />
      {listEditions().length > 1 && <EditionChips />}
    </Card>
  );
}

function TextSizeSlider({ onSlidingChange }: { onSlidingChange(isSliding: boolean): void }) {
  const { t } = useTranslation('settings');
  const { formatPercent, joinDetails } = useFormat();
  const dispatch = useAppDispatch();
  const percent = toPercent(useAppSelector((state) => state.settings.fontScale));
  const { min, max, step } = TEXT_SCALE_RANGE;
  return (
    <LabelledSetting label={joinDetails(t('textSize'), formatPercent(percent, 100))}>
      <Slider
        label={t('textSize')}
        value={percent}
        range={{ min: toPercent(min), max: toPercent(max), step: toPercent(step) }}
        onChange={(value) => dispatch(settingsChanged({ fontScale: value / 100 }))}
        onSlidingChange={onSlidingChange}
      />
    </LabelledSetting>
  );
}

function EditionChips() {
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
