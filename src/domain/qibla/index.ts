export * from './clock';
export * from './direction';
