export const duasScreens = [];
