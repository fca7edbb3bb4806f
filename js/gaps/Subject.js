export const gapsSubject = {};
