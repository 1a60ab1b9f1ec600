import type { CreateWidgets } from '../../widgets';

/** Each platform has its own file, so that neither bundle holds the other's widget library. */
export declare const createWidgets: CreateWidgets;
