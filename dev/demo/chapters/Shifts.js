export const shiftsChapter = {};
