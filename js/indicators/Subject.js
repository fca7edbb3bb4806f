export const indicatorsSubject = {};
