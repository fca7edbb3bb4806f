export const reagentsSubject = {};
