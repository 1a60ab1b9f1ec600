import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../ui/TabScreen';
import type { TabProps } from '../routes';
import { type Section, SECTIONS, SectionSheet } from './browse/SectionSheet';

export function QuranScreen({ route }: TabProps<'Quran'>) {
  const { t } = useTranslation('quran');
  const [section, setSection] = useState<Section>('surahs');
  return (
    <TabScreen
      calligraphy="القُرْآنُ الكَرِيمُ"
      title={t('title')}
      surface="deep"
      tabs={{
        options: SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) })),
        value: section,
        onChange: setSection,
      }}
    >
      <SectionSheet section={section} params={route.params} />
    </TabScreen>
  );
}
