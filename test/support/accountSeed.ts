import type { Session } from '../../src/domain/account/types';
import { SESSION_KEY } from '../../src/state/account/storedSession';
import type { SeedData } from './seedData';

/** Makes the browser preview start signed in with `session`. */
export function addSession(seedData: SeedData, session: Session): SeedData {
  const account = { ...seedData.slices?.account, owner: session.account, status: 'signedIn' };
  return {
    ...seedData,
    slices: { ...seedData.slices, account },
    dev: { ...seedData.dev, secureStorage: { [SESSION_KEY]: JSON.stringify(session) } },
  };
}
