export const accountReducers = {};
