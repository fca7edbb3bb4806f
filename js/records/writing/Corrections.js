import {MINUTE_MS} from '../../utilities/Dates';
import {selectAttachments} from '../attachments/AttachmentQueries';
import {typeOf} from '../definitions/Definitions';
import {isBlank, stateOf, valueOf} from '../definitions/Values';
import {behindParam, CLOCK_BEHIND} from '../history/Clock';
import {typesLinkingTo} from '../reading/LinkQueries';
import {isSame} from './Changes';

// An edit can fill a blank, take a step in the record's life, change a register from a day, or correct a saved value.
// Only a correction needs a reason, and `record.corrected` keeps the keys that have had one.

const MENDING_TIME_MS = 10 * MINUTE_MS;

const isTable = (value) => Array.isArray(value) && typeof value[0] === 'object';

const fillsBlanks = (was, now) =>
  isTable(was)
    ? was.every((row, index) =>
        Object.keys(row).every((key) => isBlank(row[key]) || isSame(row[key], now?.[index]?.[key])),
      )
    : isBlank(was);

const wasProvisional = ({provisional}, was, now) => (provisional === true ? now > was : provisional?.includes(was));

/** The `stepKeys` of a type that is worked on freely, as a draft is. */
export const everyKeyOf = ({type}) => [...Object.keys(typeOf(type).fieldsByKey), 'attachments'];

function changesVerdict(before, after) {
  const states = [before, after].map(stateOf);
  const isRecomputed = ({key, type, compute}) => compute && type === 'bool' && before.values[key] !== after.values[key];
  return (
    (states[0] !== states[1] && states.every((state) => state?.tone !== 'neutral')) ||
    typeOf(before.type).fields.some(isRecomputed)
  );
}

/** Setting the clock back to an entry's time does not make it fresh again. */
async function isOwnFreshEntry({sql, now, operatorId}, {id, createdAt}) {
  const age = new Date(now) - new Date(createdAt);
  const creation = `SELECT 1 FROM audit INDEXED BY audit_by_entity
    WHERE entity_id = ? AND action = 'create' AND operator_id = ? AND coalesce(${CLOCK_BEHIND}, clock_behind) IS clock_behind`;
  return age >= 0 && age <= MENDING_TIME_MS && (await sql(creation, [id, operatorId, behindParam(now)])).length > 0;
}

async function removesAttachment(scope, {id}, wanted) {
  return (
    Boolean(wanted) && (await selectAttachments(scope, id)).some((held) => !wanted.some((file) => file.id === held.id))
  );
}

/**
 * What an edit does, as lists of keys: the `dated` ones that it changes, and the saved values that it has `corrected`,
 * which include dated ones only if it `corrects` those. What the rules work out in consequence does not count.
 */
export async function weighEdit(scope, {before, after, changes}, corrects) {
  const steps = scope.rules('stepKeys', before.type).flatMap((stepKeys) => stepKeys(before, after, scope.today) || []);
  const valuesOf = ({key}) => [before, after].map((record) => valueOf(record, key) ?? null);
  const typed = typeOf(before.type).inputFields.filter(
    (field) => field.key in changes && !isSame(valuesOf(field)[0], changes[field.key]) && !isSame(...valuesOf(field)),
  );
  const isCorrected = (field) =>
    (corrects || !field.dated) && !fillsBlanks(...valuesOf(field)) && !wasProvisional(field, ...valuesOf(field));
  const corrected = [
    ...typed.filter(isCorrected).map(({key}) => key),
    ...((await removesAttachment(scope, before, changes.attachments)) ? ['attachments'] : []),
  ].filter((key) => !steps.includes(key));
  return {
    dated: typed.filter((field) => field.dated).map(({key}) => key),
    corrected,
    needsReason: corrected.length > 0 && (changesVerdict(before, after) || !(await isOwnFreshEntry(scope, before))),
  };
}

/** What to ask before saving an edit, as `{question}`, or else the options to save it with, as `{answer}`. */
export async function questionAbout(scope, edit) {
  const [asChange, asCorrection] = [await weighEdit(scope, edit, false), await weighEdit(scope, edit, true)];
  if (asChange.dated.length === 0 && !asChange.needsReason) {
    return {answer: {}};
  }
  // Something just set up, that nothing has been entered for, has no past to keep.
  const hasNoPast =
    (await isOwnFreshEntry(scope, edit.before)) && (await typesLinkingTo(scope, [edit.before])).length === 0;
  return hasNoPast && !asCorrection.needsReason
    ? {answer: {corrects: true}}
    : {question: {before: edit.before, after: edit.after, asChange, asCorrection}};
}
