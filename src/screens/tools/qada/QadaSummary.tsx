import { useTranslation } from 'react-i18next';
import { getCompletedFraction } from '../../../domain/qada/tally';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectQadaTotal } from '../../../state/qada/qada';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Medallion } from '../Medallion';

const BEAD_COUNT = 33;

export function QadaSummary() {
  const { t } = useTranslation('tools');
  const { formatNumber, formatPercent } = useFormat();
  const total = useAppSelector(selectQadaTotal);
  const { owed, completed } = total;
  const owedText = formatNumber(owed);

  function getCaption(): string {
    if (owed === 0) return t(completed === 0 ? 'qada.emptyHint' : 'qada.allCompleted');
    return t('qada.completed', { completed, percent: formatPercent(completed, owed + completed) });
  }

  return (
    <>
      <Medallion
        size={196}
        beadCount={BEAD_COUNT}
        countedBeadCount={Math.floor(getCompletedFraction(total) * BEAD_COUNT)}
      >
        {owed === 0 ? (
          <Icon name={completed === 0 ? 'mosque' : 'check'} size={48} />
        ) : (
          <Text testID="qada-total" variant="display" size={Math.min(52, 190 / owedText.length)} centered>
            {owedText}
          </Text>
        )}
        <Text variant="caption" tone="soft" maxScale={1.1} centered>
          {t(owed === 0 ? 'qada.noneOwed' : 'qada.remaining')}
        </Text>
      </Medallion>
      <Text size={14} maxScale={1.4} centered>
        {getCaption()}
      </Text>
    </>
  );
}
