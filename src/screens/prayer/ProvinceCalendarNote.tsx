import { useTranslation } from 'react-i18next';
import { getOfficialCalendarId } from '../../domain/regions/officialCalendar';
import type { NamedRegion } from '../../domain/regions/types';
import { useFormat } from '../../i18n/useFormat';
import { Banner } from '../../ui/Banner';

/** Renders nothing unless the district's times come from its province centre's calendar. */
export function ProvinceCalendarNote({ region }: { region: NamedRegion }) {
  const { t } = useTranslation('prayer');
  const { language } = useFormat();
  if (!region.usesProvinceCalendar || getOfficialCalendarId(region) === null) return null;
  const names = { district: region.name[language], province: region.parentName[language] };
  return <Banner icon="information-outline" message={t('settings.provinceCalendar', names)} />;
}
