export const memorisation = { dueCount: '{{count, number}} ezber tekrar bekliyor' };
