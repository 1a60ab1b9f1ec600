import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPage } from '../../../content/quran';
import { PAGE_COUNT } from '../../../domain/quran/mushaf';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { DirectionView } from '../../../ui/direction';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { Touchable } from '../../../ui/Touchable';
import { GoToField } from '../GoToField';

/** Turns the pages from right to left in both languages. */
export function PageControls({ page, onPageChange }: { page: number; onPageChange(page: number): void }) {
  const { t } = useTranslation(['quran', 'common']);
  const [isDialogOpen, setDialogOpen] = useState(false);
  const closeDialog = () => setDialogOpen(false);
  const { joinDetails } = useFormat();
  const { palette, direction } = useTheme();
  const { juz, hizb } = getPage(page);
  // Icon mirrors chevrons in the Arabic interface.
  const isMirrored = direction === 'rtl';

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
      <Touchable
        accessibilityHint={t('goTo.page')}
        onPress={() => setDialogOpen(true)}
        style={styles.position}
      >
        <DirectionView style={styles.page}>
          <Text variant="heading" maxScale={1.2} tone="action">
            {t('mushaf.page', { page })}
          </Text>
          <Icon name="menu-down" color={palette.action} />
        </DirectionView>
        <Text variant="caption" maxScale={1.2} tone="soft">
          {joinDetails(t('juzNumber', { juz }), t('hizbNumber', { hizb }))}
        </Text>
      </Touchable>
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
  position: { flex: 1, alignItems: 'center' },
  page: { flexDirection: 'row', alignItems: 'center' },
  turn: { width: 64 },
});
