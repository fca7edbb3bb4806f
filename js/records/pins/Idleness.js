const IDLE_MS = 15 * 60 * 1000;

// The time of day can be set back, and uptime can stand still while a phone sleeps, so both are asked.

export const momentOf = (clock) => [clock.now().getTime(), clock.uptime()];

/** Whether too little time has passed since a moment for the phone to have changed hands unnoticed. */
export const isRecent = (clock, moment) =>
  momentOf(clock).every((time, index) => time >= moment[index] && time - moment[index] < IDLE_MS);

/** The milliseconds until a recent moment no longer is. */
export const timeLeftOf = (clock, moment) =>
  IDLE_MS - Math.max(...momentOf(clock).map((time, index) => time - moment[index]));
