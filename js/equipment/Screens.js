export const equipmentScreens = {};
