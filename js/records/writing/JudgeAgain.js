import {t} from '../../locale/Locale';
import {readMeta, removeMeta, writeMeta} from '../../store/Meta';
import {addDays, monthOf} from '../../utilities/Dates';
import {distinct} from '../../utilities/Lists';
import {allTypes, typeOf} from '../definitions/Definitions';
import {inputOf, stateOf} from '../definitions/Values';
import {valuesOn} from '../history/EffectiveDated';
import {assess, setValues} from './Assess';
import {diffOf, isSame} from './Changes';
import {readReason} from './RecordWriter';

// An entry keeps the limits that it was `judgedBy`. When what those said on its day is altered afterwards, their record
// offers to judge it again, until the offer is taken or declined. A group's record speaks for its copies.

const JUDGED = new Map(
  allTypes.filter(({judgedBy}) => judgedBy).map((type) => [type.fieldsByKey[type.judgedBy.link].to, type]),
);

export const LIMIT_TYPES = [...JUDGED.keys()];

const ownerIdOf = ({id, values}) => values.master ?? id;
const offerKeyOf = (limits) => `judgeAgain ${ownerIdOf(limits)}`;

/** `[{entry, wanted}]`, oldest first: the entries that hold other limits than those of their day, and the right ones. */
async function outdatedUnder({records}, limits) {
  const {
    id: type,
    judgedBy: {keeps, month},
  } = JUDGED.get(limits.type);
  function limitsOn(day) {
    const values = valuesOn(limits, day);
    return Object.fromEntries(Object.entries(keeps).map(([key, source]) => [key, values[source] ?? null]));
  }
  return (await records.find({of: type, subject: limits.id, oldestFirst: true, withoutLinks: true})).flatMap(
    (entry) => {
      const day = month ? monthOf(entry.values[month]).to : entry.day;
      const has = (values) => Object.keys(values).every((key) => isSame(entry.values[key] ?? null, values[key]));
      // What was entered before a change that applies from the same day was rightly judged.
      const cameBeforeChange = entry.createdDay <= day && has(limitsOn(addDays(entry.createdDay, -1)));
      return has(limitsOn(day)) || cameBeforeChange ? [] : {entry, wanted: limitsOn(day)};
    },
  );
}

// A change that is only moved to an earlier day alters nothing but the periods.
function altersLimits({after, diff = {}}) {
  const {periods, ...values} = diff;
  return (
    periods &&
    (Object.keys(values).length === 0 ||
      Object.values(JUDGED.get(after.type).judgedBy.keeps).some((key) => key in values))
  );
}

async function noteOffers(scope, changes) {
  for (const {after} of changes.filter(altersLimits)) {
    if ((await outdatedUnder(scope, after)).length > 0) {
      const others = (await readMeta(scope, offerKeyOf(after))) ?? [];
      await writeMeta(scope, offerKeyOf(after), distinct([...others, after.id]));
    }
  }
}

async function onOffer(scope, record) {
  const ids = await readMeta(scope, offerKeyOf(record));
  const outdated = [];
  for (const limits of ids ? await scope.records.getMany(ids, {withoutLinks: true}) : []) {
    outdated.push(await outdatedUnder(scope, limits));
  }
  return outdated.flat();
}

async function judgeAgain(scope, record, typedReason) {
  const reason = t('corrections.again.history', {reason: readReason(typedReason)});
  const outdated = await onOffer(scope, record);
  let changed = 0;
  await scope.together(async () => {
    for (const {entry, wanted} of outdated) {
      const [corrected] = await scope.records.link([{...entry, values: {...entry.values}}]);
      setValues(corrected, wanted);
      const [{record: judged}] = await assess(scope, typeOf(entry.type), [inputOf(corrected)], corrected);
      const values = Object.entries(diffOf(entry.values, judged.values)).map(([key, [, now]]) => [key, now]);
      await scope.amend(entry.id, Object.fromEntries(values), {reason});
      changed += Number(stateOf(corrected)?.id !== stateOf(judged)?.id);
    }
  });
  await removeMeta(scope, offerKeyOf(record));
  return {judged: outdated.length, changed};
}

export const judgingFeature = {
  rules: [{for: LIMIT_TYPES, afterWrite: noteOffers}],
  services: {
    judging: (lab) => ({
      /** The entries that a limit, a QC series or an indicator offers to judge again. */
      offer: async (record) => (await lab.read((scope) => onOffer(scope, record))).map(({entry}) => entry),
      judgeAgain: (record, reason) => lab.write((scope) => judgeAgain(scope, record, reason)),
      decline: (record) => lab.write((scope) => removeMeta(scope, offerKeyOf(record))),
    }),
  },
};
