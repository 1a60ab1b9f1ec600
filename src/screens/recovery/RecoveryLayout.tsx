import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabScreen } from '../../ui/TabScreen';

export function RecoveryLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation('common');
  return (
    <TabScreen calligraphy="وِرْد" title={t('appName')}>
      <ScrollContent>{children}</ScrollContent>
    </TabScreen>
  );
}
