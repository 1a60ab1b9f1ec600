import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { allowComputedTimes } from '../../../state/prayer/calendarActions';
import { selectRegion } from '../../../state/prayer/selectors';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useCalendarDownload } from './useCalendarDownload';

/** For a screen that has no region or no days: says why, and offers the next step. */
export function MissingTimes() {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const region = useAppSelector(selectRegion);
  if (region) return <MissingCalendar key={region.id} />;
  return (
    <EmptyState icon="map-marker" title={t('missing.noRegionTitle')} message={t('missing.noRegionMessage')}>
      <Button label={t('missing.chooseRegion')} onPress={() => navigation.navigate('RegionPicker')} />
    </EmptyState>
  );
}

function MissingCalendar() {
  const { t } = useTranslation(['prayer', 'common']);
  const dispatch = useAppDispatch();
  const { status, downloadAgain } = useCalendarDownload();
  return (
    <EmptyState
      icon={status === 'unreachable' ? 'wifi-off' : 'calendar-arrow-right'}
      title={t(`missing.${status}.title`)}
      message={t(`missing.${status}.message`)}
    >
      <Button
        label={t('common:retry')}
        icon="refresh"
        busy={status === 'downloading'}
        onPress={downloadAgain}
      />
      <Button
        variant="secondary"
        label={t('missing.useComputed')}
        onPress={() => dispatch(allowComputedTimes())}
      />
    </EmptyState>
  );
}
