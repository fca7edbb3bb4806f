export const shiftsScreens = {};
