import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { canAddRecord, type LimitedRecordKind } from '../../domain/entitlement';
import { useServices } from '../../services/context';
import { useAppStore } from '../../state/hooks';
import { selectEntitlement } from '../../state/subscription/entitlement';
import type { RootState } from '../../state/types';

/**
 * Every way of adding a limited record goes through the returned function. It runs `addRecord` at once, or
 * opens the paywall and runs it when the user comes back subscribed. Close any dialog before calling it.
 * `selectRecordCount` must be a stable reference.
 */
export function useRecordLimit(kind: LimitedRecordKind, selectRecordCount: (state: RootState) => number) {
  const navigation = useNavigation();
  const store = useAppStore();
  const { clock } = useServices();
  const blockedAddition = useRef<(() => void) | null>(null);

  const hasCapacity = useCallback(() => {
    const state = store.getState();
    return canAddRecord(kind, selectRecordCount(state), selectEntitlement(state), clock.now());
  }, [store, kind, selectRecordCount, clock]);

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
