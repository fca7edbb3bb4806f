export const equipmentSubject = {};
