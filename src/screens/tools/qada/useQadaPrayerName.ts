import { useTranslation } from 'react-i18next';
import type { QadaPrayer } from '../../../domain/qada/tally';

export function useQadaPrayerName(): (prayer: QadaPrayer) => string {
  const { t } = useTranslation(['tools', 'prayer']);
  return (prayer) => (prayer === 'witr' ? t('qada.witr') : t(`prayer:prayers.${prayer}`));
}
