export const peopleChapter = {};
