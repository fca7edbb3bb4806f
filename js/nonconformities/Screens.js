export const nonconformitiesScreens = {};
