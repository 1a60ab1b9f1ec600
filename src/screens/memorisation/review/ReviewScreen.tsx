import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findMemoText } from '../../../content/memorisation/texts';
import { useAppSelector } from '../../../state/hooks';
import { memoRecords } from '../../../state/memorisation/records';
import type { ScreenProps } from '../../routes';
import { NotFoundScreen } from '../../shared/NotFoundScreen';
import { Review } from './Review';

export function ReviewScreen({ route }: ScreenProps<'MemorisationReview'>) {
  const { t } = useTranslation('memorisation');
  const record = useAppSelector((state) => memoRecords.selectById(state, route.params.id));
  const text = useMemo(() => record && findMemoText(record), [record]);
  if (!record) return <NotFoundScreen message={t('notFound.record')} />;
  if (!text) return <NotFoundScreen message={t('notFound.newerVersion')} />;
  return <Review key={record.id} record={record} text={text} />;
}
