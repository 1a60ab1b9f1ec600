import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type DhikrTotal, REPORT_PERIODS } from '../../domain/counter/report';
import { CardListItem } from '../../ui/CardListItem';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/StackScreen';
import { useScrollToTopOnChange } from '../../ui/useScrollToTopOnChange';
import type { ScreenProps } from '../routes';
import { parseLinkId } from '../routeTypes';
import { DhikrTotalBar } from '../shared/DhikrTotalBar';
import { HistoryGate } from '../shared/HistoryGate';
import { ListAd } from '../shared/ListAd';
import { StartCountingButton } from '../shared/StartCountingButton';
import { PeriodChoice } from './PeriodChoice';
import { useDhikrTotals } from './useDhikrTotals';

export function DhikrTotalsScreen({ navigation, route }: ScreenProps<'DhikrTotals'>) {
  const { t } = useTranslation('dhikr');
  const period = REPORT_PERIODS.find((name) => name === parseLinkId(route.params?.period ?? '')) ?? 'all';
  const { totals, maxCount } = useDhikrTotals(period);
  const listRef = useScrollToTopOnChange<DhikrTotal>(period);
  return (
    <StackScreen
      title={t('report.byDhikr')}
      toolbar={<PeriodChoice value={period} onChange={(value) => navigation.setParams({ period: value })} />}
    >
      <HistoryGate>
        <FlashList
          ref={listRef}
          tabIndex={0}
          data={totals}
          keyExtractor={({ dhikrId }) => dhikrId}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState icon="chart-bar" title={t('report.emptyPeriod')} message={t('report.emptyMessage')}>
              <StartCountingButton />
            </EmptyState>
          }
          ListFooterComponent={ListAd}
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === totals.length - 1}>
              <View style={styles.row}>
                <DhikrTotalBar total={item} maxCount={maxCount} />
              </View>
            </CardListItem>
          )}
        />
      </HistoryGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingVertical: 20 },
  row: { paddingTop: 12, paddingBottom: 16 },
});
