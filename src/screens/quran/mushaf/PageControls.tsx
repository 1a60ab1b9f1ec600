import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_COUNT } from '../../../domain/quran/mushaf';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { DirectionView } from '../../../ui/direction';
import { useTheme } from '../../../ui/theme/context';
import { GoToField } from '../GoToField';

/** Turns the pages from right to left in both languages. */
export function PageControls({ page, onPageChange }: { page: number; onPageChange(page: number): void }) {
  const { t } = useTranslation(['quran', 'common']);
  const [isDialogOpen, setDialogOpen] = useState(false);
  const closeDialog = () => setDialogOpen(false);
  // Icon mirrors chevrons in the Arabic interface.
  const isMirrored = useTheme().direction === 'rtl';

  function jumpToPage(nextPage: number): void {
    closeDialog();
    onPageChange(nextPage);
  }

  return (
    <DirectionView direction="rtl" style={styles.controls}>
      <Button
        iconOnly
        variant="secondary"
        icon={isMirrored ? 'chevron-left' : 'chevron-right'}
        label={t('mushaf.previous')}
        disabled={page === 1}
        onPress={() => onPageChange(page - 1)}
        style={styles.turn}
      />
      <Button
        variant="plain"
        icon="unfold-more-horizontal"
        label={t('mushaf.page', { page })}
        accessibilityHint={t('goTo.page')}
        onPress={() => setDialogOpen(true)}
      />
      <Button
        iconOnly
        variant="primary"
        icon={isMirrored ? 'chevron-right' : 'chevron-left'}
        label={t('mushaf.next')}
        disabled={page === PAGE_COUNT}
        onPress={() => onPageChange(page + 1)}
        style={styles.turn}
      />
      {isDialogOpen && (
        <Dialog
          title={t('mushaf.title')}
          onClose={closeDialog}
          actions={[
            <Button key="close" variant="secondary" label={t('common:close')} onPress={closeDialog} />,
          ]}
        >
          <GoToField label={t('goTo.page')} range={{ min: 1, max: PAGE_COUNT }} onSubmit={jumpToPage} />
        </Dialog>
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  turn: { width: 64 },
});
