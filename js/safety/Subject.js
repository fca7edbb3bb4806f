export const safetySubject = {};
