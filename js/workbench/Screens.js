export const workbenchScreens = {};
