export const qcChapter = {};
