import { useTranslation } from 'react-i18next';
import { Pager } from '../../../ui/Pager';
import { ProgressBar } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';

interface PageBarProps {
  pageIndex: number;
  pageCount: number;
  onChange(pageIndex: number): void;
}

export function PageBar({ pageIndex, pageCount, onChange }: PageBarProps) {
  const { t } = useTranslation('memorisation');
  const { palette } = useTheme();
  return (
    <Pager
      previous={{ label: t('review.previousPage'), value: pageIndex > 0 ? pageIndex - 1 : undefined }}
      next={{ label: t('review.nextPage'), value: pageIndex < pageCount - 1 ? pageIndex + 1 : undefined }}
      onChange={onChange}
    >
      <Text testID="review-page" variant="label" maxScale={1.3} aria-live="polite" centered>
        {t('review.pagePosition', { page: pageIndex + 1, total: pageCount })}
      </Text>
      <ProgressBar fraction={(pageIndex + 1) / pageCount} color={palette.bead} />
    </Pager>
  );
}
