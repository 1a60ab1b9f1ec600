import { widgetStatusReducer } from '../widgets/widgetStatus';
import { qada } from './qada';

export const toolsReducers = { qada: qada.reducer, widgetStatus: widgetStatusReducer };
