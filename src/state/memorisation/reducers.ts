export const memorisationReducers = {};
