export const indicatorsChapter = {};
