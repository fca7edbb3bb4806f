export const selfcheckSubject = {};
