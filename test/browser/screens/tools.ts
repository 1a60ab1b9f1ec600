export const toolsScreens = [];
