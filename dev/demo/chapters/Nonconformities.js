export const nonconformitiesChapter = {};
