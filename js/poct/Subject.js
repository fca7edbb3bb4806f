export const poctSubject = {};
