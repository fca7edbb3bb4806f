export const importSubject = {};
