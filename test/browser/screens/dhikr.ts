export const dhikrScreens = [];
