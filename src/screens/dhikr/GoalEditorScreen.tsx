import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Dhikr, findDhikr, resolveDhikrName } from '../../content/dhikr';
import { MAX_LABEL_LENGTH } from '../../domain/counter/dhikrId';
import { StackScreen } from '../../ui/StackScreen';
import type { ScreenProps } from '../routes';
import { DhikrSearchList } from '../shared/DhikrSearchList';
import { NotFoundScreen } from '../shared/NotFoundScreen';
import { GoalForm } from './GoalForm';

function findLinkedDhikr(refType: string, refId = ''): Dhikr | undefined {
  if (refType === 'free') return resolveDhikrName(refId);
  const dhikrId = `${refType}:${refId}`;
  return /^dua:|^(surah|name):[1-9]\d*$/.test(dhikrId) ? findDhikr(dhikrId as Dhikr['dhikrId']) : undefined;
}

export function GoalEditorScreen({ route: { params } }: ScreenProps<'GoalEditor'>) {
  const { t } = useTranslation('counter');
  if (params?.dhikrId === undefined) return <NewGoal />;

  const [refType = '', refId] = params.dhikrId.split(':');
  const dhikr = findLinkedDhikr(refType, params.label || refId);
  if (!dhikr) return <NotFoundScreen message={t('unknownText')} />;
  if (dhikr.label.length > MAX_LABEL_LENGTH)
    return <NotFoundScreen message={t('nameTooLong', { max: MAX_LABEL_LENGTH })} />;
  return <GoalForm key={dhikr.dhikrId} dhikr={dhikr} />;
}

function NewGoal() {
  const { t } = useTranslation('dhikr');
  const [dhikr, setDhikr] = useState<Dhikr | null>(null);
  if (dhikr) return <GoalForm dhikr={dhikr} onChangeDhikr={() => setDhikr(null)} />;
  return (
    <StackScreen title={t('picker.title')} surface="deep">
      <DhikrSearchList onSelect={setDhikr} />
    </StackScreen>
  );
}
