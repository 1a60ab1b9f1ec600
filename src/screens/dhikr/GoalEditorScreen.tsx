import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dhikr } from '../../content/dhikr';
import { StackScreen } from '../../ui/StackScreen';
import type { ScreenProps } from '../routes';
import { DhikrSearchList } from '../shared/DhikrSearchList';
import { NotFoundScreen } from '../shared/NotFoundScreen';
import { useLinkedDhikr } from '../shared/useLinkedDhikr';
import { GoalForm } from './GoalForm';

export function GoalEditorScreen({ route: { params } }: ScreenProps<'GoalEditor'>) {
  return params?.dhikrId ? <LinkedGoal dhikrId={params.dhikrId} label={params.label} /> : <NewGoal />;
}

function LinkedGoal({ dhikrId, label }: { dhikrId: string; label?: string }) {
  const [refType = '', refId] = dhikrId.split(':');
  const { dhikr, errorMessage } = useLinkedDhikr(refType, refType === 'free' && label ? label : refId);
  return dhikr ? <GoalForm key={dhikr.dhikrId} dhikr={dhikr} /> : <NotFoundScreen message={errorMessage} />;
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
