/* global performance */

export const clock = {now: () => new Date(), uptime: () => performance.now()};
