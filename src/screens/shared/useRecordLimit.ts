import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { LimitedRecordKind } from '../../domain/entitlement';
import { useAppDispatch } from '../../state/hooks';
import { checkRecordCapacity } from '../../state/subscription/recordLimit';
import type { RootState } from '../../state/types';

/**
 * Every way of adding a limited record goes through the returned function. It runs `addRecord` at once, or
 * opens the paywall and runs it when the user comes back subscribed. Close any dialog before calling it.
 * `selectRecordCount` must be a stable reference.
 */
export function useRecordLimit(kind: LimitedRecordKind, selectRecordCount: (state: RootState) => number) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const blockedAddition = useRef<(() => void) | null>(null);

  const hasCapacity = useCallback(
    () => dispatch(checkRecordCapacity(kind, selectRecordCount)),
    [dispatch, kind, selectRecordCount],
  );

  useFocusEffect(
    useCallback(() => {
      const addRecord = blockedAddition.current;
      blockedAddition.current = null;
      if (addRecord && hasCapacity()) addRecord();
    }, [hasCapacity]),
  );

  return function addWithinLimit(addRecord: () => void): void {
    if (hasCapacity()) return addRecord();
    blockedAddition.current = addRecord;
    navigation.navigate('Paywall', { limit: kind });
  };
}
