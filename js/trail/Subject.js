export const trailSubject = {};
