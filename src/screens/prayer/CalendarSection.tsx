import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type IsoDate, toLocalDate } from '../../domain/dates';
import { findStoredDay, getLastCoveredDate } from '../../domain/prayer/storedCalendar';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { selectCalendar } from '../../state/prayer/selectors';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { showToast } from '../../ui/toast';
import { useCalendarDownload } from '../shared/prayer/useCalendarDownload';

/** The download status of the region's calendar. */
export function CalendarSection({ today }: { today: IsoDate }) {
  const { t } = useTranslation('prayer');
  const { status, downloadAgain } = useCalendarDownload();

  async function updateCalendar(): Promise<void> {
    if ((await downloadAgain()) === 'upToDate') showToast(t('settings.downloaded'));
  }

  return (
    <>
      <SectionHeader title={t('settings.calendar')} />
      <Card style={styles.card}>
        <CoverageRow today={today} />
        {(status === 'unreachable' || status === 'serverError') && (
          <ErrorBanner message={t(`settings.downloadFailures.${status}`)} />
        )}
        <Button
          variant="secondary"
          icon="refresh"
          label={t('settings.download')}
          busy={status === 'downloading'}
          onPress={updateCalendar}
        />
      </Card>
    </>
  );
}

function CoverageRow({ today }: { today: IsoDate }) {
  const { t } = useTranslation('prayer');
  const { formatDate, joinDetails } = useFormat();
  const calendar = useAppSelector((state) => selectCalendar(state));
  const lastDate = calendar && getLastCoveredDate(calendar, today);
  if (!lastDate) return <Row icon="calendar-alert" title={t('settings.notStored')} />;
  const source = findStoredDay(calendar, today)?.source;
  return (
    <Row
      icon="calendar-check"
      title={t('settings.storedUntil', { date: formatDate(lastDate, { withYear: true }) })}
      subtitle={joinDetails(
        source && t(`source.${source}`),
        t('settings.downloadedOn', { date: formatDate(toLocalDate(calendar.downloadedAt)) }),
      )}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4, gap: 8 } });
