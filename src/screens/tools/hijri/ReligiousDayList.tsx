import { useTranslation } from 'react-i18next';
import { listReligiousDays, type ReligiousDay } from '../../../domain/hijri/religiousDays';
import { useFormat } from '../../../i18n/useFormat';
import { ListCard } from '../../../ui/Card';
import type { IconName } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { useIsNarrowLayout } from '../../../ui/windowLayout';
import { Badge } from '../Badge';
import type { RegionDay } from '../useRegionDay';
import { useDaysLeft } from './useDaysLeft';

const KIND_ICONS: Record<ReligiousDay['kind'], IconName> = {
  night: 'star-crescent',
  holiday: 'mosque',
  day: 'calendar-star',
};

interface ReligiousDayListProps {
  civilYear: number;
  regionDay: RegionDay;
  onSelect(day: ReligiousDay): void;
}

export function ReligiousDayList({ civilYear, regionDay, onSelect }: ReligiousDayListProps) {
  const { t } = useTranslation('prayer');
  const { formatDate } = useFormat();
  const getDaysLeft = useDaysLeft(regionDay);
  const isNarrow = useIsNarrowLayout();
  return (
    <ListCard>
      {listReligiousDays(civilYear).map((day) => {
        const { count, text } = getDaysLeft(day);
        return (
          <Row
            key={`${day.id} ${day.date}`}
            testID={`religious-day-${day.id}`}
            icon={isNarrow ? undefined : KIND_ICONS[day.kind]}
            title={t(`religiousDays.${day.id}`)}
            subtitle={formatDate(day.date, { withWeekday: true })}
            trailing={
              count < 0 ? (
                <Text variant="caption" tone="soft" maxScale={1.2}>
                  {text}
                </Text>
              ) : (
                <Badge label={text} isHighlighted={count === 0} />
              )
            }
            onPress={() => onSelect(day)}
          />
        );
      })}
    </ListCard>
  );
}
