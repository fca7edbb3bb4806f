export const selfcheckScreens = {};
