export const nonconformitiesSubject = {};
