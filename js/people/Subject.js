export const peopleSubject = {};
