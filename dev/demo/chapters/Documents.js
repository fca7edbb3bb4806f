export const documentsChapter = {};
