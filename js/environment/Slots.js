const USUAL_HOURS = {morning: 8, midday: 12, afternoon: 16, evening: 20, night: 24};

function hoursApart(slot, hour) {
  const apart = Math.abs(USUAL_HOURS[slot] - hour);
  return Math.min(apart, 24 - apart);
}

/** Which of a limit's times to read is nearest to an instant. Undefined for a limit that is read once a day. */
export function slotAt(slots, instant) {
  const time = new Date(instant);
  const hour = time.getHours() + time.getMinutes() / 60;
  return slots?.reduce((nearest, slot) => (hoursApart(slot, hour) <= hoursApart(nearest, hour) ? slot : nearest));
}
