export const poctScreens = {};
