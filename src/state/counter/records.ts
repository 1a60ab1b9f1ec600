import type { Counter, Goal } from '../../domain/counter/counter';
import { createRecordSlice } from '../recordSlice';

export const counters = createRecordSlice<'counters', Counter>('counters');
export const goals = createRecordSlice<'goals', Goal>('goals');
