import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { useTheme } from '../../../ui/theme/context';

/** Floats over a reader that has resumed, until the reading position changes. */
export function RestartButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('quran');
  const { palette } = useTheme();
  return (
    <Button
      icon="arrow-up"
      label={t('reader.restart')}
      onPress={onPress}
      style={[styles.button, { borderColor: palette.paper }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: 16, alignSelf: 'center', borderWidth: 3 },
});
