import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../state/hooks';
import { Banner } from '../../ui/Banner';

const TOP_BAR_HEIGHT = 64;

/** Floats above every screen while writes fail. Touches pass through it, so counting continues. */
export function WriteFailureNotice() {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const isWriteFailing = useAppSelector((state) => state.storageStatus.isWriteFailing);
  if (!isWriteFailing) return null;
  return (
    <View style={[styles.notice, { top: insets.top + TOP_BAR_HEIGHT }]}>
      <Banner isError icon="content-save-alert-outline" message={t('storage.writeFailed')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: 16, right: 16, pointerEvents: 'none' },
});
