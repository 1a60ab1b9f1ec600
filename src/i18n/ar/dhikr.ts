export const dhikr = {};
