export const memorisation = {
  dueCount_zero: 'لا مراجعات اليوم',
  dueCount_one: 'مراجعة واحدة بانتظارك',
  dueCount_two: 'مراجعتان بانتظارك',
  dueCount_few: '{{count, number}} مراجعات بانتظارك',
  dueCount_many: '{{count, number}} مراجعة بانتظارك',
  dueCount_other: '{{count, number}} مراجعة بانتظارك',
};
