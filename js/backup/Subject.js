export const backupSubject = {};
