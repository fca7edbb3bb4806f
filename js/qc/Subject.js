export const qcSubject = {};
