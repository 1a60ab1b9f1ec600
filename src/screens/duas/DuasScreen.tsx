import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../ui/TabScreen';
import { FavoriteList } from './FavoriteList';
import { JawshanContents } from './jawshan/JawshanContents';
import { TopicBrowser } from './TopicBrowser';

const SECTIONS = ['topics', 'jawshan', 'favorites'] as const;

export function DuasScreen() {
  const { t } = useTranslation(['duas', 'common']);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('topics');
  return (
    <TabScreen
      calligraphy="الأَدْعِيَةُ وَالأَذْكَارُ"
      title={t('common:tabs.Duas')}
      surface="deep"
      tabs={{
        options: SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) })),
        value: section,
        onChange: setSection,
      }}
    >
      {section === 'topics' && <TopicBrowser />}
      {section === 'jawshan' && <JawshanContents />}
      {section === 'favorites' && <FavoriteList onBrowse={() => setSection('topics')} />}
    </TabScreen>
  );
}
