import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from './theme/context';

export function Spinner() {
  const { t } = useTranslation('common');
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={useColors().action}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 32 } });
