export const subscriptionScreens = [];
