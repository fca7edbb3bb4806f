export const reportsSubject = {};
