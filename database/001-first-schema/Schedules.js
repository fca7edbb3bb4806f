export const scheduleTables = [];
