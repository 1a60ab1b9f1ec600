import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findMemoText } from '../../../content/memorisation/texts';
import { useFormat } from '../../../i18n/useFormat';
import { ListCard } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Row } from '../../../ui/Row';
import { ScrollContent } from '../../../ui/ScrollContent';
import { SectionHeader } from '../../../ui/SectionHeader';
import { SOURCE_ICONS } from '../sourceIcons';
import { useMemoFormat } from '../useMemoFormat';

const SUGGESTED_TEXTS = [
  { source: 'surah', ref: '112' },
  { source: 'ashir', ref: '2:255' },
  { source: 'dua', ref: 'rabbena-atina' },
] as const;

/** The list's empty state. */
export function Introduction() {
  const { t } = useTranslation('memorisation');
  const navigation = useNavigation();
  const { language } = useFormat();
  const { formatDetails } = useMemoFormat();
  return (
    <ScrollContent>
      <EmptyState icon="brain" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      <SectionHeader title={t('list.suggestions')} />
      <ListCard>
        {SUGGESTED_TEXTS.map((textRef) => {
          const text = findMemoText(textRef);
          return (
            text && (
              <Row
                key={text.ref}
                icon={SOURCE_ICONS[text.source]}
                title={text.title[language]}
                subtitle={formatDetails(text)}
                onPress={() => navigation.navigate('MemorisationAdd', textRef)}
              />
            )
          );
        })}
      </ListCard>
    </ScrollContent>
  );
}
