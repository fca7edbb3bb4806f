export const equipmentChapter = {};
