import { type ReactNode, useCallback, useEffect, useState } from 'react';
import type { IsoDate } from '../../domain/dates';
import { loadFullHistory } from '../../state/counter/history';
import { selectIsHistoryLoaded } from '../../state/counter/tallySelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Spinner } from '../../ui/Spinner';
import { ReadFailure } from '../recovery/ReadFailure';

/** Renders its children once the tallies since `sinceDate`, by default all of them, are in the store. */
export function HistoryGate({ sinceDate, children }: { sinceDate?: IsoDate; children: ReactNode }) {
  const isLoaded = useAppSelector((state) => selectIsHistoryLoaded(state, sinceDate));
  return isLoaded ? children : <HistoryLoader />;
}

function HistoryLoader() {
  const dispatch = useAppDispatch();
  const [error, setError] = useState<unknown>(null);
  const loadHistory = useCallback(() => void dispatch(loadFullHistory()).catch(setError), [dispatch]);
  useEffect(loadHistory, [loadHistory]);
  return error ? <ReadFailure error={error} onRetry={loadHistory} /> : <Spinner />;
}
