import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Dhikr } from '../../../content/dhikr';
import { Button } from '../../../ui/Button';
import { DirectionView } from '../../../ui/direction';
import { ScreenModal } from '../../../ui/ScreenModal';
import { ScreenFrame, Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { MAX_COLUMN_WIDTH } from '../../../ui/theme/tokens';
import { DhikrSearchList } from '../../shared/DhikrSearchList';

interface DhikrPickerProps {
  onSelect(dhikr: Dhikr): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

/** A full-screen choice of any countable text. Open while mounted. */
export function DhikrPicker({ onSelect, onClose }: DhikrPickerProps) {
  const { t } = useTranslation(['dhikr', 'common']);
  const insets = useSafeAreaInsets();
  return (
    <ScreenModal label={t('picker.title')} onClose={onClose}>
      <DirectionView style={styles.column}>
        <ScreenFrame>
          <View style={styles.bar}>
            <Button iconOnly icon="close" label={t('common:close')} onPress={onClose} />
            <Text role="heading" variant="title" maxScale={1.2}>
              {t('picker.title')}
            </Text>
          </View>
          <Sheet surface="deep">
            <DhikrSearchList
              onSelect={(dhikr) => {
                onSelect(dhikr);
                onClose();
              }}
            />
            <View style={{ height: insets.bottom }} />
          </Sheet>
        </ScreenFrame>
      </DirectionView>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 64, paddingHorizontal: 8 },
});
