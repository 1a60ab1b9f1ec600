export const memorisationScreens = [];
