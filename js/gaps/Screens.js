export const gapsScreens = {};
