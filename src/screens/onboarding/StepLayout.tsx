import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { ScrollingSheet } from '../../ui/ScrollingSheet';
import { ScreenFrame } from '../../ui/Sheet';
import { Skyline } from '../../ui/Skyline';
import { Text } from '../../ui/Text';
import { SurfaceContext, useTheme } from '../../ui/theme/context';
import { useIsNarrowLayout, useIsShortWindow } from '../../ui/windowLayout';
import { Emblem } from './Emblem';

interface StepLayoutProps {
  icon: IconName | null;
  title: string;
  message: string;
  stepIndex: number;
  stepCount: number;
  headerAction: ReactNode;
  footerAction: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  icon,
  title,
  message,
  stepIndex,
  stepCount,
  headerAction,
  footerAction,
  children,
}: StepLayoutProps) {
  const { t } = useTranslation(['prayer', 'common']);
  const { palette } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  const isNarrow = useIsNarrowLayout();
  const isEmblemVisible = !(isCompact && isNarrow);

  const header = (
    <View>
      {!isCompact && <Skyline height={110} />}
      <View style={styles.bar}>
        <View>
          {stepIndex > 0 && (
            <Button iconOnly icon="arrow-left" label={t('common:back')} onPress={() => navigation.goBack()} />
          )}
        </View>
        {headerAction}
      </View>
      {isEmblemVisible && (
        <View style={isCompact ? styles.compactHero : styles.hero}>
          <Emblem icon={icon} size={isCompact ? 104 : 168} fraction={(stepIndex + 1) / stepCount} />
        </View>
      )}
    </View>
  );
  return (
    <ScreenFrame>
      <ScrollingSheet header={header}>
        <View style={styles.titles}>
          <Text variant="label" tone="action" maxScale={1.4} centered>
            {t('onboarding.position', { step: stepIndex + 1, total: stepCount })}
          </Text>
          <Text role="heading" variant="figure" centered>
            {title}
          </Text>
          <Text tone="soft" size={14.5} maxScale={1.5} centered>
            {message}
          </Text>
        </View>
        {children}
      </ScrollingSheet>
      <SurfaceContext value="paper">
        <View style={[styles.footer, { backgroundColor: palette.paper, paddingBottom: insets.bottom + 16 }]}>
          {footerAction}
        </View>
      </SurfaceContext>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: 8,
  },
  hero: { alignItems: 'center', paddingBottom: 108 },
  compactHero: { alignItems: 'center', paddingBottom: 16 },
  titles: { gap: 4, paddingHorizontal: 8, paddingVertical: 8 },
  footer: { paddingHorizontal: 16, paddingTop: 8 },
});
