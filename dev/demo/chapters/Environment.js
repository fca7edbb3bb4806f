export const environmentChapter = {};
