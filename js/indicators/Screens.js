export const indicatorsScreens = {};
