export const generalChapter = {};
