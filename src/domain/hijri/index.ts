export * from './calendar';
export * from './current';
export * from './religiousDays';
