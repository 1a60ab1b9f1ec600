export const duasReducers = {};
