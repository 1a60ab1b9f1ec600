import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';

/** The app's name, at the bottom of a shared picture. */
export function BrandLine() {
  const { t } = useTranslation('common');
  const { palette } = useTheme();
  return (
    <View style={styles.brand}>
      <Icon name="beads" size={16} color={palette.bead} />
      <Text variant="label">{t('appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
