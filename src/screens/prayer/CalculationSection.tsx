import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ASR_RULES } from '../../domain/prayer/types';
import { getOfficialCalendarId } from '../../domain/regions/officialCalendar';
import type { NamedRegion } from '../../domain/regions/types';
import { useAppDispatch } from '../../state/hooks';
import { setCalculation } from '../../state/prayer/regionActions';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { MethodDialog } from './MethodDialog';

export function CalculationSection({ region }: { region: NamedRegion }) {
  const { t } = useTranslation('prayer');
  const dispatch = useAppDispatch();
  const [isChoosingMethod, setChoosingMethod] = useState(false);
  const asr = region.asr ?? 'standard';
  const hasLeftOfficialCalendar = region.calendarId !== undefined && getOfficialCalendarId(region) === null;
  return (
    <>
      <SectionHeader title={t('settings.calculation')} />
      <ListCard>
        <Row
          icon="sun-compass"
          title={t('settings.method')}
          subtitle={t(`methods.${region.method}`)}
          onPress={() => setChoosingMethod(true)}
        />
        <View style={styles.asr}>
          <Row icon="sun-angle" title={t('settings.asr')} subtitle={t(`settings.asrHints.${asr}`)} />
          <ChipGroup
            label={t('settings.asr')}
            options={ASR_RULES.map((value) => ({ value, label: t(`settings.asrRules.${value}`) }))}
            value={asr}
            onChange={(value) => dispatch(setCalculation({ asr: value }))}
          />
        </View>
      </ListCard>
      {hasLeftOfficialCalendar && (
        <Banner icon="information-outline" message={t('settings.notOfficial')}>
          <Button
            variant="plain"
            label={t('settings.restoreOfficial')}
            onPress={() => dispatch(setCalculation({ method: 'diyanet', asr: 'standard' }))}
          />
        </Banner>
      )}
      {isChoosingMethod && <MethodDialog region={region} onClose={() => setChoosingMethod(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ asr: { paddingBottom: 12 } });
