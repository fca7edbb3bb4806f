export const environmentSubject = {};
