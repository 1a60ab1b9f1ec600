import { qada } from './qada';

export const toolsReducers = { qada: qada.reducer };
