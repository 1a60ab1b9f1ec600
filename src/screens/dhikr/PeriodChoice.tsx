import { useTranslation } from 'react-i18next';
import { REPORT_PERIODS, type ReportPeriod } from '../../domain/counter/report';
import { ChipGroup } from '../../ui/Chip';

export function PeriodChoice(props: { value: ReportPeriod; onChange(period: ReportPeriod): void }) {
  const { t } = useTranslation('dhikr');
  return (
    <ChipGroup
      {...props}
      label={t('report.period')}
      options={REPORT_PERIODS.map((value) => ({ value, label: t(`report.periods.${value}`) }))}
    />
  );
}
