import {typeOf} from '../records/definitions/Definitions';
import {periodOn, withoutRepeats} from '../records/history/EffectiveDated';
import {earliest, latest} from '../utilities/Dates';
import {ascending, distinct} from '../utilities/Lists';

// A QC series or a maintenance plan that names a group is a master, and each member has a copy of it. What a copy says
// follows from its masters and its device's memberships alone, so back-dating and corrections need no cases of their own.
// A stint is `{source, from, until}`: the days on which a copy said what `source` did. `until` is the first day without.

const NEVER_COPIED = ['device', 'group', 'endedOn', 'note', 'occurredAt', 'operatorId'];

const firstDayOf = ({day, values}) => earliest(day, values.firstDue);

const byStart = (one, other) => ascending(one.from, other.from);

/** The times for which a device had any of these masters. */
export const stintsOf = (masters, {day, values: {periods}}) =>
  masters
    .flatMap((source) =>
      periods.flatMap(({group, from}, index) =>
        group === source.values.group
          ? {
              source,
              from: latest(index === 0 ? day : from, firstDayOf(source)),
              until: earliest(periods[index + 1]?.from, source.values.endedOn),
            }
          : [],
      ),
    )
    .filter(({from, until}) => !(until <= from))
    .sort(byStart);

/** The end of the last of these stints that was over when the device joined its present group. */
export function endOfEarlierStints(stints, {values: {periods, group}}) {
  const joinedOn = periods[periods.findLastIndex((period) => period.group !== group) + 1]?.from;
  return latest(...stints.map(({until}) => until <= joinedOn && until));
}

/** `{breaks, endedOn}`: the days between some stints, and the end of the last. */
function gapsIn(stints) {
  const [first, ...later] = [...stints].sort(byStart);
  const breaks = [];
  let endedOn = first.until;
  for (const {from, until} of later) {
    if (endedOn < from) {
      breaks.push({from: endedOn, until: from});
    }
    endedOn &&= until && latest(endedOn, until);
  }
  return {breaks, endedOn};
}

function periodsOver(stints) {
  const days = stints.flatMap(({source, from}) => [from, ...source.values.periods.map((period) => period.from)]);
  return withoutRepeats(
    distinct(days)
      .sort()
      .flatMap((day) => {
        const stint = stints.findLast(({from, until}) => from <= day && !(until <= day));
        return stint ? {...periodOn(stint.source.values.periods, day), from: day} : [];
      }),
  );
}

/** A copy's `{day, values}`. One that was the device's `own` before it was shared keeps that as its earlier life. */
export function copyOver(stints, device, {own, sharedAfter}) {
  const [first, master] = [stints[0], stints.at(-1).source];
  const earlier = own && {source: own, from: firstDayOf(own), until: earliest(own.values.endedOn, first.from)};
  const hadOwn = earlier?.from < earlier?.until;
  const life = hadOwn ? [earlier, ...stints] : stints;
  const {breaks, endedOn} = gapsIn(life);
  const periods = periodsOver(life);
  const {from, ...dated} = periods.at(-1);
  const keys = typeOf(master.type)
    .inputFields.map(({key}) => key)
    .filter((key) => !NEVER_COPIED.includes(key));
  return {
    day: hadOwn ? own.day : first.from,
    values: {
      ...Object.fromEntries(keys.map((key) => [key, master.values[key] ?? own?.values[key]])),
      ...dated,
      breaks: [...(own?.values.breaks ?? []), ...breaks],
      endedOn,
      periods,
      firstDue: hadOwn ? own.values.firstDue : master.values.firstDue && latest(master.values.firstDue, first.from),
      note: own?.values.note,
      device: device.id,
      master: master.id,
      own,
      sharedAfter,
    },
  };
}
