export const notificationsReducers = {};
