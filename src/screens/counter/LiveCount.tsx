import { FORMATTERS } from '../../i18n/format';
import { useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/types';

/** A formatted count inside a Text. A tap renders this string alone, not the Text or the screen around it. */
export function LiveCount({ selectCount }: { selectCount(state: RootState): number }) {
  return useAppSelector((state) => FORMATTERS[state.settings.language].formatNumber(selectCount(state)));
}
