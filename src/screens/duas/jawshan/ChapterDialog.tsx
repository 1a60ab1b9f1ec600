import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CLOSING_CHAPTER,
  getChapterRange,
  getPageNumber,
  JAWSHAN_CHAPTER_COUNT,
  listPageChapters,
  listPageNumbers,
} from '../../../domain/jawshan/pages';
import { useFormat } from '../../../i18n/useFormat';
import { selectJawshanChapter } from '../../../state/duas/jawshanPosition';
import { useAppSelector } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { Divider } from '../../../ui/Divider';
import { Star } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/context';
import { Touchable } from '../../../ui/Touchable';
import { useJawshanLabels } from './useJawshanLabels';

/** Reaches any chapter in two taps: its page, then its number. */
export function ChapterDialog({ onSelect, onClose }: { onSelect(chapter: number): void; onClose(): void }) {
  const { t } = useTranslation(['duas', 'common']);
  const currentChapter = useAppSelector(selectJawshanChapter);
  const [selectedPage, setSelectedPage] = useState(
    getPageNumber(Math.min(currentChapter, JAWSHAN_CHAPTER_COUNT)),
  );
  return (
    <Dialog
      title={t('jawshan.goTo')}
      onClose={onClose}
      actions={[
        <Button key="close" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button
          key="closing"
          variant="secondary"
          label={t('jawshan.closing')}
          onPress={() => onSelect(CLOSING_CHAPTER)}
        />,
      ]}
    >
      <View role="radiogroup" aria-label={t('jawshan.pages')} style={styles.grid}>
        {listPageNumbers().map((pageNumber) => {
          const range = getChapterRange(pageNumber);
          return (
            range && (
              <Chip
                key={pageNumber}
                compact
                role="radio"
                label={t('jawshan.shortRange', range)}
                selected={pageNumber === selectedPage}
                onPress={() => setSelectedPage(pageNumber)}
                style={styles.page}
              />
            )
          );
        })}
      </View>
      <Divider />
      <View style={styles.grid}>
        {listPageChapters(selectedPage).map((chapter) => (
          <ChapterButton
            key={chapter}
            chapter={chapter}
            isCurrent={chapter === currentChapter}
            onPress={() => onSelect(chapter)}
          />
        ))}
      </View>
    </Dialog>
  );
}

function ChapterButton({
  chapter,
  isCurrent,
  onPress,
}: {
  chapter: number;
  isCurrent: boolean;
  onPress(): void;
}) {
  const { formatNumber } = useFormat();
  const { formatChapter } = useJawshanLabels();
  const { mark, tint } = useColors();
  return (
    <Touchable aria-label={formatChapter(chapter)} onPress={onPress} style={styles.chapter}>
      <Star size={44} stroke={isCurrent ? mark : undefined} fill={isCurrent ? tint : undefined}>
        <Text variant="label" maxScale={1.1}>
          {formatNumber(chapter)}
        </Text>
      </Star>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  page: { flexGrow: 1, minWidth: '18%' },
  chapter: { flexGrow: 1, flexBasis: '18%', alignItems: 'center' },
});
