export const duas = {};
