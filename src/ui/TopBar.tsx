import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

export interface TopBarProps {
  title: string;
  /** An element lets a changing subtitle render without the rest of the bar. */
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, actions }: TopBarProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <Button iconOnly icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <Text role="heading" variant="title" maxScale={1.2} numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="soft" maxScale={1.2} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingHorizontal: 8 },
  titles: { flex: 1, paddingHorizontal: 8 },
});
