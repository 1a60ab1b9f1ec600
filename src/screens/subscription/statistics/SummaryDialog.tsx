import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { YearStatistics } from '../../../domain/statistics/year';
import { ErrorBanner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { RADIUS } from '../../../ui/theme/tokens';
import { useShareSheet } from '../../shared/sharing/useShareSheet';
import { SummaryPicture } from './SummaryPicture';

interface SummaryDialogProps {
  statistics: YearStatistics;
  reviewCount: number;
  onClose(): void;
}

export function SummaryDialog({ statistics, reviewCount, onClose }: SummaryDialogProps) {
  const { t } = useTranslation(['subscription', 'quran', 'common']);
  const { status, pictureRef, sharePicture } = useShareSheet(onClose);

  return (
    <Dialog
      title={t('summary.title')}
      onClose={onClose}
      actions={[
        <Button key="close" variant="secondary" label={t('common:close')} onPress={onClose} />,
        <Button
          key="share"
          label={t('quran:share.title')}
          busy={status === 'sharing'}
          onPress={sharePicture}
        />,
      ]}
      footer={
        status === 'failed' && (
          <View style={styles.error}>
            <ErrorBanner message={t('quran:share.failed')} />
          </View>
        )
      }
    >
      <View style={styles.preview}>
        <SummaryPicture ref={pictureRef} statistics={statistics} reviewCount={reviewCount} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS.chip, overflow: 'hidden' },
  error: { marginTop: 12 },
});
