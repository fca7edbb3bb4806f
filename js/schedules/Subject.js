export const schedulesSubject = {};
