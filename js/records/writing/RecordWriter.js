import {refuseProblems, RuleError} from '../../utilities/Errors';
import {distinct, groupBy} from '../../utilities/Lists';
import {storeAttachments} from '../attachments/Attachments';
import {typeOf} from '../definitions/Definitions';
import {readFields} from '../definitions/FieldReaders';
import {signerOf} from '../definitions/SignOff';
import {inputOf} from '../definitions/Values';
import {removeDrafts} from '../Drafts';
import {writeAudit} from '../history/AuditQueries';
import {markIfClockBehind} from '../history/Clock';
import {APPLIES_FROM, keepPeriods} from '../history/EffectiveDated';
import {confirmSignatures} from '../pins/Signatures';
import {forgetAnswers} from '../reading/ReadOnce';
import {assess, compute, setValues} from './Assess';
import {diffOf} from './Changes';
import {weighEdit} from './Corrections';
import {insertRecords, markDeleted, updateRecord} from './RecordRows';
import {planRemoval} from './Removal';

/** Live records as stored, with their links and without the values that are worked out on reading. */
async function storedRecords({records}, ids) {
  const byId = new Map((await records.getMany(ids, {withoutLinks: true})).map((record) => [record.id, record]));
  if (!ids.every((id) => byId.has(id))) {
    throw new RuleError('errors.recordGone');
  }
  return records.link(ids.map((id) => byId.get(id)));
}

export const storedRecord = async (scope, id) => (await storedRecords(scope, [id]))[0];

export async function editableRecord(scope, id) {
  const record = await storedRecord(scope, id);
  for (const guard of scope.rules('guardEdit', record.type)) {
    await guard(scope, record);
  }
  return record;
}

/** The inputs once the features have made whatever those name. Only a write can do that. */
async function prepared(scope, type, inputs) {
  let ready = inputs;
  for (const prepare of scope.add ? scope.rules('prepare', type) : []) {
    ready = await prepare(scope, ready);
  }
  return ready;
}

/** `{before, after, changes, problems}`, with the record left as it is. */
export async function assessEdit(scope, id, given) {
  const before = await editableRecord(scope, id);
  const [changes] = await prepared(scope, before.type, [given]);
  const [{record, problems}] = await assess(scope, typeOf(before.type), [{...inputOf(before), ...changes}], before);
  return {before, after: record, changes, problems};
}

export function readReason(reason) {
  const {values, problems} = readFields([{key: 'reason', type: 'text', multiline: true}], {reason});
  if (!values.reason) {
    throw new RuleError(problems.reason?.key ?? 'errors.reasonNeeded', problems.reason?.params);
  }
  return values.reason;
}

const factsOf = ({values, occurredAt, operatorId}) => ({...values, occurredAt, operatorId});

// A new record changes none that has been read, unless it can be the namesake of one.
const outdatesLinks = ({before, after}) => before || (after.type && typeOf(after.type).toldApartBy);

/** The one write path: what a write's scope can do to records. */
export function createRecordWriter(scope) {
  const unheard = [];
  let isAnnouncing = false;

  /** Tells the subjects what changed. What they change in turn is announced next, until nothing more changes. */
  async function announce(changes) {
    forgetAnswers(scope);
    if (changes.some(outdatesLinks)) {
      scope.records.forget();
    }
    unheard.push(changes);
    if (isAnnouncing) {
      return;
    }
    isAnnouncing = true;
    while (unheard.length > 0) {
      const byType = groupBy(
        [].concat(...unheard.splice(0)),
        ({before, after}) => (after ?? before).type ?? 'operator',
      );
      for (const [type, ofType] of byType) {
        for (const afterWrite of scope.rules('afterWrite', type)) {
          await afterWrite(scope, ofType);
        }
      }
    }
    isAnnouncing = false;
  }

  /** Makes several changes that do not depend on each other, and announces them as one. */
  async function together(work) {
    const wasAnnouncing = isAnnouncing;
    isAnnouncing = true;
    await work();
    isAnnouncing = wasAnnouncing;
    await announce([]);
  }

  /** Stores what `assess` made of some inputs. The lab must not have changed since in any way that bears on them. */
  async function addAssessed(typeName, entries, {inputs = [], ...options}) {
    entries.forEach((entry) => refuseProblems(entry.problems));
    const records = entries.map((entry) => entry.record);
    if (records.length > 0) {
      const type = typeOf(typeName);
      records.forEach((record) => keepPeriods(type, record));
      records.forEach((record) => confirmSignatures(scope, undefined, record));
      await insertRecords(scope, type, records, options);
      for (const [index, {attachments}] of inputs.entries()) {
        if (attachments?.length > 0) {
          await storeAttachments(scope, records[index].id, attachments);
        }
      }
      await announce(records.map((after) => ({after})));
    }
    return records;
  }

  async function addMany(typeName, inputs) {
    const type = typeOf(typeName);
    return addAssessed(typeName, await assess(scope, type, await prepared(scope, type.id, inputs)), {inputs});
  }

  async function replace(before, after, {action, reason, attachments, dating, bringsPeriods, beside}) {
    const isSigned = confirmSignatures(scope, before, after);
    keepPeriods(typeOf(after.type), after, bringsPeriods ? after : before, {from: scope.today, ...dating});
    const diff = {
      ...diffOf(factsOf(before), factsOf(after)),
      ...(attachments && (await storeAttachments(scope, after.id, attachments))),
      ...beside,
    };
    if (Object.keys(diff).length > 0) {
      await updateRecord(scope, before, after);
      if (isSigned) {
        await markIfClockBehind(scope, after);
      }
      const signerId = diff.signedAt?.[1] && signerOf(after);
      await writeAudit(scope, {entity: after.type, entityId: after.id, action, signerId, diff, reason});
      await announce([{before, after, diff}]);
    }
    return after;
  }

  /**
   * Changing or clearing a saved value takes a `reason`. What a register says changes from today, or from the day
   * `appliesFrom`, which may also be among the changes. With a reason or `corrects`, and no day, it is corrected.
   */
  async function update(id, changes, options = {}) {
    const {problems, ...edit} = await assessEdit(scope, id, changes);
    const day = readFields([APPLIES_FROM], {appliesFrom: options.appliesFrom ?? changes.appliesFrom}, scope);
    refuseProblems({...problems, ...day.problems});
    const {appliesFrom} = day.values;
    const hasReason = Boolean(options.reason?.trim());
    const corrects = !appliesFrom && (hasReason || options.corrects);
    const {corrected, needsReason} = await weighEdit(scope, edit, corrects);
    const reason = hasReason || needsReason ? readReason(options.reason) : undefined;
    const {before, after} = edit;
    if (reason && corrected.length > 0) {
      after.corrected = distinct([...(before.corrected ?? []), ...corrected]);
    }
    const dating = appliesFrom ? {from: appliesFrom, backDates: true} : {corrects};
    return replace(before, after, {action: 'update', reason, attachments: changes.attachments, dating});
  }

  /**
   * For a subject's own rules: sets values as given, past guards and checks, and audits it as a change of state. The
   * entry also holds `beside`, a diff of what is kept beside the record. The records must not link to each other.
   */
  async function amendMany(valuesById, {reason, beside} = {}) {
    const stored = await storedRecords(scope, [...valuesById.keys()]);
    const amended = stored.map((record) => ({...record, values: {...record.values}}));
    amended.forEach((record) => setValues(record, valuesById.get(record.id)));
    await scope.records.link(amended);
    await together(async () => {
      for (const [index, after] of amended.entries()) {
        compute(typeOf(after.type), after);
        await replace(stored[index], after, {action: 'state_change', reason, beside});
      }
    });
    return amended;
  }

  async function removeMany(ids, typedReason) {
    const reason = readReason(typedReason);
    await discard(await planRemoval(scope, ids), reason);
  }

  /** For a subject's own rules: deletes linked records that nothing depends on, past guards. */
  async function discard(records, reason) {
    for (const ofType of groupBy(records, (record) => record.type).values()) {
      await markDeleted(scope, ofType, reason);
    }
    await removeDrafts(
      scope,
      records.map((record) => record.id),
    );
    await announce(records.map((before) => ({before})));
  }

  return {
    announce,
    together,
    addAssessed,
    addMany,
    add: async (typeName, input) => (await addMany(typeName, [input]))[0],
    update,
    amendMany,
    amend: async (id, values, options) => (await amendMany(new Map([[id, values]]), options))[0],
    replace,
    discard,
    removeMany,
    remove: (id, reason) => removeMany([id], reason),
  };
}

/** The same write's scope, for what the app puts right by itself when a lab is opened. */
export function inNobodysName(scope) {
  const unsigned = {...scope, operatorId: '', holderId: ''};
  return Object.assign(unsigned, createRecordWriter(unsigned));
}
