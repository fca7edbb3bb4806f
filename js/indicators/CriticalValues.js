/** A critical value keeps the limit that was set when it was first saved. It is judged in the whole minutes shown. */
export function judgeNotification({settings}, {values}) {
  const {status, minutesToNotify, limitMinutes = String(settings.criticalMinutes)} = values;
  const isJudged = status === 'notified' && minutesToNotify !== undefined;
  return {limitMinutes, onTime: isJudged ? Number(minutesToNotify) <= Number(limitMinutes) : null};
}
