import { useTranslation } from 'react-i18next';
import type { NarratedText } from '../../../domain/duas/narration';
import { useFormat } from '../../../i18n/useFormat';
import { ArabicText } from '../../../ui/ArabicText';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { NarrationCitation } from '../../shared/NarrationCitation';

export function SourceCard({ source }: { source: NarratedText }) {
  const { t } = useTranslation('tools');
  const { language } = useFormat();
  return (
    <Card title={t('voluntary.source')}>
      <ArabicText passages={[source]} size={21} centered />
      {language === 'tr' && <Text>{source.meaning}</Text>}
      <NarrationCitation citation={source.citation} grade={source.narration.grade} />
    </Card>
  );
}
