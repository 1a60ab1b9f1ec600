export * from './clock';
export * from './compass';
export * from './direction';
