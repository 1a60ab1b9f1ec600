import { accountReducer } from './account';

export const accountReducers = { account: accountReducer };
