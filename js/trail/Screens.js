export const trailScreens = {};
