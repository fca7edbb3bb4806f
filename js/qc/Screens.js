export const qcScreens = {};
