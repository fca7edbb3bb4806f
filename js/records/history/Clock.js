import {MINUTE_MS} from '../../utilities/Dates';

// Phones correct themselves by less than this.
const TOLERATED_MS = 5 * MINUTE_MS;

/**
 * SQL for the time that the log has reached, if the clock is behind it. It takes `behindParam(now)`. Each marked entry
 * hands that time on to the next, so one row answers for the whole log.
 */
export const CLOCK_BEHIND = `(SELECT reached FROM
  (SELECT coalesce(clock_behind, at) AS reached FROM audit ORDER BY seq DESC LIMIT 1) WHERE reached > ?)`;

export const behindParam = (now) => new Date(new Date(now).getTime() + TOLERATED_MS).toISOString();

export const readClockBehind = async ({sql, now}) =>
  (await sql(`SELECT ${CLOCK_BEHIND} AS reached`, [behindParam(now)]))[0].reached;

/** A signature bears the clock's time, so its record is marked as a new entry would be. */
export const markIfClockBehind = ({sql, now}, {seq}) =>
  sql(`UPDATE record SET clock_behind = coalesce(${CLOCK_BEHIND}, clock_behind) WHERE seq = ?`, [
    behindParam(now),
    seq,
  ]);
