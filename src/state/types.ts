import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import type { TallyStorage } from './persistence/tallyStorage';
import type { reducers } from './reducers';

export type RootState = { [Name in keyof typeof reducers]: ReturnType<(typeof reducers)[Name]> };

export interface ThunkContext {
  services: Services;
  deviceId: string;
  /** A device id that is new at each launch, so no stored tally has it. */
  launchId: string;
  tallyStorage: TallyStorage;
  /** Resolves once every change dispatched so far is in storage. */
  flushStorage(): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** Returned by a reversible action; dispatching it reverts that action. */
export type Undo = AppThunk;
