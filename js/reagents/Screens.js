export const reagentsScreens = {};
