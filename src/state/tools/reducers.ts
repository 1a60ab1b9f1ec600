export const toolsReducers = {};
