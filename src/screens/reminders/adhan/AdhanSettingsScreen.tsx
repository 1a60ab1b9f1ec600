import { useTranslation } from 'react-i18next';
import { toZonedDate } from '../../../domain/prayer/timeZone';
import { formatRegionName } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectPrayerAlerts } from '../../../state/notifications/selectors';
import { selectPrayerDays, selectRegion } from '../../../state/prayer/selectors';
import { ListCard } from '../../../ui/Card';
import { ScrollContent } from '../../../ui/ScrollContent';
import { SectionHeader } from '../../../ui/SectionHeader';
import { StackScreen } from '../../../ui/StackScreen';
import { PermissionBanner } from '../../shared/PermissionBanner';
import { MissingTimes } from '../../shared/prayer/MissingTimes';
import { useNow } from '../../shared/useNow';
import { AdhanSoundCard } from './AdhanSoundCard';
import { DeliveryCard } from './DeliveryCard';
import { PrayerAlertRow } from './PrayerAlertRow';

export function AdhanSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { language } = useFormat();
  const now = useNow();
  const alerts = useAppSelector(selectPrayerAlerts);
  const region = useAppSelector(selectRegion);
  const today = useAppSelector(
    (state) => region && selectPrayerDays(state, toZonedDate(now, region.tz), 1)[0],
  );
  return (
    <StackScreen title={t('adhan.title')} subtitle={region && formatRegionName(region, language)}>
      <ScrollContent>
        <PermissionBanner />
        {!today && <MissingTimes />}
        <AdhanSoundCard />
        <SectionHeader title={t('adhan.prayers')} />
        <ListCard>
          {alerts.map((alert) => (
            <PrayerAlertRow key={alert.id} alert={alert} time={today?.[alert.id]} />
          ))}
        </ListCard>
        <DeliveryCard />
      </ScrollContent>
    </StackScreen>
  );
}
