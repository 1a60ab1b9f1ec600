export * from './calendar';
export * from './current';
export * from './monthGrid';
export * from './religiousDays';
