import type { Unsubscribe } from '../services/types';
import type { AppStore, RootState } from './types';

/** Calls `onChange` when any selected value changes. `selectValues` runs on every tap, so it must be trivial. */
export function observeState(
  store: AppStore,
  selectValues: (state: RootState) => readonly unknown[],
  onChange: () => void,
): Unsubscribe {
  let previousValues = selectValues(store.getState());
  return store.subscribe(() => {
    const values = selectValues(store.getState());
    if (values.every((value, index) => value === previousValues[index])) return;
    previousValues = values;
    onChange();
  });
}
