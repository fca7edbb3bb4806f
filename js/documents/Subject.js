export const documentsSubject = {};
