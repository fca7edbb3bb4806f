export const environmentScreens = {};
