import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getJawshanInfo } from '../../../content/jawshan';
import {
  getFirstChapter,
  getPageNumber,
  JAWSHAN_CHAPTER_COUNT,
  listPageNumbers,
} from '../../../domain/jawshan/pages';
import { useFormat } from '../../../i18n/useFormat';
import { selectJawshanChapter } from '../../../state/duas/jawshanPosition';
import { useAppSelector } from '../../../state/hooks';
import { DividedList } from '../../../ui/Divider';
import { Icon } from '../../../ui/Icon';
import { listStyles } from '../../../ui/listLayout';
import { ProgressBar } from '../../../ui/Progress';
import { Row } from '../../../ui/Row';
import { ScrollContent } from '../../../ui/ScrollContent';
import { StarNumber } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { ListAd } from '../../shared/ListAd';
import { useJawshanLabels } from './useJawshanLabels';

/** The Jawshan's pages, under a card that resumes reading. */
export function JawshanContents() {
  const { language } = useFormat();
  const savedChapter = useAppSelector(selectJawshanChapter);
  return (
    <ScrollContent contentContainerStyle={listStyles.content}>
      <ResumeReadingCard chapter={savedChapter} />
      <DividedList>
        {listPageNumbers().map((pageNumber) => (
          <PageRow key={pageNumber} pageNumber={pageNumber} savedChapter={savedChapter} />
        ))}
      </DividedList>
      <Text variant="caption" tone="soft">
        {getJawshanInfo().source[language]}
      </Text>
      <ListAd />
    </ScrollContent>
  );
}

/** The page that holds `savedChapter` opens at that chapter; any other opens at its first. */
function PageRow({ pageNumber, savedChapter }: { pageNumber: number; savedChapter: number }) {
  const { mark } = useColors();
  const navigation = useNavigation();
  const { formatPage } = useJawshanLabels();
  const isCurrent = pageNumber === getPageNumber(savedChapter);
  return (
    <Row
      title={formatPage(pageNumber)}
      leading={<StarNumber value={pageNumber} />}
      trailing={isCurrent ? <Icon name="bookmark" color={mark} /> : undefined}
      onPress={() =>
        navigation.navigate('Jawshan', isCurrent ? undefined : { chapter: getFirstChapter(pageNumber) })
      }
    />
  );
}

function ResumeReadingCard({ chapter }: { chapter: number }) {
  const { t } = useTranslation('duas');
  const colors = useColors();
  const navigation = useNavigation();
  const { formatChapter } = useJawshanLabels();
  const hasStarted = chapter > 1;
  return (
    <Touchable
      testID="jawshan-resume"
      onPress={() => navigation.navigate('Jawshan')}
      style={[styles.card, { backgroundColor: colors.tint }]}
    >
      <View style={styles.details}>
        <Text variant="title">{t('jawshan.title')}</Text>
        {hasStarted && <ProgressBar fraction={(chapter - 1) / JAWSHAN_CHAPTER_COUNT} color={colors.mark} />}
        <Text variant="caption" maxScale={1.4}>
          {hasStarted ? t('jawshan.resume', { chapter: formatChapter(chapter) }) : t('jawshan.summary')}
        </Text>
      </View>
      <View style={[styles.emblem, { backgroundColor: colors.action }]}>
        <Icon name="book-open-page-variant" size={24} color={colors.onAction} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginTop: 8,
    padding: 16,
    borderRadius: RADIUS.card,
  },
  details: { flex: 1, gap: 8 },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: RADIUS.pill,
  },
});
