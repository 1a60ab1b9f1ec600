import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import type { CountableDhikr } from '../../domain/counter/dhikrId';
import { TARGET_RANGE } from '../../domain/counter/tally';
import { parseInteger } from '../../domain/text/parseInteger';
import { i18n } from '../../i18n';
import { formatIntegerError } from '../../i18n/integerError';
import { openCounterWithTarget } from '../../state/counter/counterActions';
import { useAppDispatch } from '../../state/hooks';
import { showToast } from '../../ui/toast';
import type { ScreenProps } from '../routes';
import type { UndoStack } from '../shared/useUndoStack';

/** Applies the route's `target` once. An invalid one leaves the counter as it was, and says why. */
export function useLinkTarget(
  dhikr: CountableDhikr,
  linkTarget: string | undefined,
  undoStack: UndoStack,
): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps<'Counter'>['navigation']>();

  // A layout effect, so that the previous target is never drawn.
  useLayoutEffect(() => {
    const result = parseInteger(linkTarget ?? '', TARGET_RANGE);
    if (result.ok) undoStack.push(dispatch(openCounterWithTarget(dhikr, result.value)));
  }, [dispatch, dhikr, linkTarget, undoStack]);

  useEffect(() => {
    if (linkTarget === undefined) return;
    const result = parseInteger(linkTarget, TARGET_RANGE);
    if (!result.ok)
      showToast(
        i18n.t('counter:target.unchanged', { cause: formatIntegerError(result.error, TARGET_RANGE) }),
      );
    navigation.setParams({ target: undefined });
  }, [navigation, linkTarget]);
}
