export const memorisation = {};
