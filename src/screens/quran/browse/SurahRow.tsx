import { useNavigation } from '@react-navigation/native';
import type { Surah } from '../../../domain/quran/types';
import { useFormat } from '../../../i18n/useFormat';
import { Row } from '../../../ui/Row';
import { StarNumber } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { useQuranLabels } from '../useQuranLabels';

export function SurahRow({ surah }: { surah: Surah }) {
  const navigation = useNavigation();
  const { formatSurahTitle, formatSurahDetails } = useQuranLabels();
  const isArabic = useFormat().language === 'ar';
  return (
    <Row
      testID={`surah-${surah.number}`}
      leading={<StarNumber value={surah.number} />}
      title={isArabic ? formatSurahTitle(surah.number) : surah.name.tr}
      subtitle={formatSurahDetails(surah)}
      trailing={
        isArabic ? undefined : (
          <Text aria-hidden variant="calligraphy" maxScale={1} direction="rtl">
            {surah.arabicTitle}
          </Text>
        )
      }
      onPress={() => navigation.navigate('Surah', { surah: surah.number })}
    />
  );
}
