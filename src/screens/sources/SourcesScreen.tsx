import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/Chip';
import { StackScreen } from '../../ui/StackScreen';
import { CreditList } from './CreditList';
import { NarrationList } from './NarrationList';

const SECTIONS = ['credits', 'narrations'] as const;

export function SourcesScreen() {
  const { t } = useTranslation('duas');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('credits');
  return (
    <StackScreen
      title={t('sources.title')}
      toolbar={
        <ChipGroup
          label={t('sources.title')}
          options={SECTIONS.map((value) => ({ value, label: t(`sources.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'credits' ? <CreditList /> : <NarrationList />}
    </StackScreen>
  );
}
