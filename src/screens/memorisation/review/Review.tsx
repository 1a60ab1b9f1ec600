import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countMemoPages } from '../../../content/memorisation/pages';
import type { MemoText } from '../../../content/memorisation/texts';
import { hasReading } from '../../../domain/memorisation/masking';
import { countReviews, isDue, type MemoRecord } from '../../../domain/memorisation/record';
import type { Grade, Level } from '../../../domain/memorisation/schedule';
import { useFormat } from '../../../i18n/useFormat';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { gradeReview } from '../../../state/memorisation/memoActions';
import { reviewPageChanged, selectReviewPageIndex } from '../../../state/memorisation/reviewPositions';
import type { Undo } from '../../../state/types';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { StackScreen } from '../../../ui/StackScreen';
import { useIsNarrowLayout } from '../../../ui/windowLayout';
import { useKeepAwake } from '../../shared/useKeepAwake';
import { useToday } from '../../shared/useNow';
import { MemoPageView } from '../text/MemoPageView';
import { useMemoPage } from '../text/useMemoPage';
import { useRevealedWords } from '../text/useRevealedWords';
import { GradeButtons } from './GradeButtons';
import { PageBar } from './PageBar';
import { PracticeCard } from './PracticeCard';
import { ResultDialog } from './ResultDialog';

/** A graded review if `record` is due, and otherwise practice, which leaves its schedule unchanged. */
export function Review({ record, text }: { record: MemoRecord; text: MemoText }) {
  const { t } = useTranslation('memorisation');
  const { language, joinDetails } = useFormat();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowLayout();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [result, setResult] = useState<{ previousRecord: MemoRecord; undo: Undo } | null>(null);
  const [practiceLevel, setPracticeLevel] = useState(record.level);
  const revealedWords = useRevealedWords();
  const { isAllRevealed, setAllRevealed } = revealedWords;
  useKeepAwake();

  // The screen behind the result dialog keeps the state from before the grade.
  const reviewedRecord = result?.previousRecord ?? record;
  const isPractice = !isDue(reviewedRecord, today);
  const level = isPractice ? practiceLevel : reviewedRecord.level;
  const reviewCount = countReviews(reviewedRecord);
  const reviewKey = { id: record.id, reviewCount, isPractice };

  const pageCount = countMemoPages(text);
  const pageIndex = useAppSelector((state) =>
    Math.min(selectReviewPageIndex(state, reviewKey), pageCount - 1),
  );
  const page = useMemoPage(text, pageIndex);
  const layout = hasReading(page.paragraphs) ? 'withReading' : 'singleLayer';

  function changePage(nextPageIndex: number): void {
    setAllRevealed(false);
    dispatch(reviewPageChanged({ ...reviewKey, pageIndex: nextPageIndex }));
  }

  function changePracticeLevel(nextLevel: Level): void {
    setAllRevealed(false);
    setPracticeLevel(nextLevel);
  }

  function submitGrade(grade: Grade): void {
    const undo = dispatch(gradeReview(record.id, grade));
    if (undo) setResult({ previousRecord: record, undo });
  }

  function undoGrade(undo: Undo): void {
    dispatch(undo);
    setResult(null);
  }

  function finishPractice(): void {
    navigation.goBack();
    changePage(0);
  }

  function renderHeader(): ReactNode {
    if (isPractice)
      return <PracticeCard record={record} today={today} level={level} onLevelChange={changePracticeLevel} />;
    const isFirstReview = reviewedRecord.intervalDays === 0;
    return (
      isFirstReview &&
      pageIndex === 0 && <Banner icon="lightbulb-on-outline" message={t('review.firstReviewHint')} />
    );
  }

  function renderFooter(): ReactNode {
    if (pageIndex < pageCount - 1) {
      return (
        <Button testID="next-page" label={t('review.nextPage')} onPress={() => changePage(pageIndex + 1)} />
      );
    }
    if (isPractice) return <Button label={t('review.finish')} onPress={finishPractice} />;
    return <GradeButtons schedule={reviewedRecord} onGrade={submitGrade} />;
  }

  return (
    <StackScreen
      title={text.title[language]}
      subtitle={joinDetails(t(`levels.level${level}`), !isNarrow && t(`hidden.${layout}.level${level}`))}
      actions={
        level > 0 && (
          <Button
            iconOnly
            icon={isAllRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isAllRevealed ? 'review.hideWords' : 'review.revealWords')}
            onPress={() => setAllRevealed(!isAllRevealed)}
          />
        )
      }
      toolbar={pageCount > 1 && <PageBar pageIndex={pageIndex} pageCount={pageCount} onChange={changePage} />}
      footer={renderFooter()}
    >
      <MemoPageView
        key={pageIndex}
        page={page}
        header={renderHeader()}
        masking={{ level, reviewCount, revealedWords }}
      />
      {result && isFocused && (
        <ResultDialog
          record={record}
          today={today}
          isLevelRaised={record.level > result.previousRecord.level}
          onUndo={() => undoGrade(result.undo)}
        />
      )}
    </StackScreen>
  );
}
