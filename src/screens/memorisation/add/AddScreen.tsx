import { useTranslation } from 'react-i18next';
import { findMemoText } from '../../../content/memorisation/texts';
import { getMemoRecordId } from '../../../domain/memorisation/record';
import type { ScreenProps } from '../../routes';
import { parseLinkId } from '../../routeTypes';
import { NotFoundScreen } from '../../shared/NotFoundScreen';
import { TextPicker } from './TextPicker';
import { TextPreview } from './TextPreview';

export function AddScreen({ route }: ScreenProps<'MemorisationAdd'>) {
  const { t } = useTranslation('memorisation');
  // A link can omit either parameter.
  const { source, ref = '' } = route.params ?? {};
  if (source === undefined) return <TextPicker />;
  const text = findMemoText({ source, ref: source === 'dua' ? parseLinkId(ref) : ref });
  if (!text) return <NotFoundScreen message={t('notFound.text')} />;
  return <TextPreview key={getMemoRecordId(text)} initialText={text} />;
}
