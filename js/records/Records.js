import {refuseProblems} from '../utilities/Errors';
import {distinct} from '../utilities/Lists';
import {timesAfterOwn} from './definitions/DateOrder';
import {allTypes, typeOf} from './definitions/Definitions';
import {defaultsOf} from './definitions/FieldReaders';
import {inputOf} from './definitions/Values';
import {removeDrafts} from './Drafts';
import {linkChoices} from './LinkChoices';
import {findLookAlike} from './reading/LookAlikes';
import {typesUsedAfter} from './reading/RecordQueries';
import {assess} from './writing/Assess';
import {questionAbout} from './writing/Corrections';
import {assessEdit, editableRecord, storedRecord} from './writing/RecordWriter';
import {planRemoval} from './writing/Removal';

const RECENT_RECORDS = 100;
const RECENT_VALUES = 6;

/** One input for each operator picked in an `each` field. */
function spread(type, input) {
  const key = type.fields.find((field) => field.each)?.key;
  const picked = input[key];
  return Array.isArray(picked) && picked.length > 0 ? picked.map((one) => ({...input, [key]: one})) : [input];
}

// A record's time is normally the moment of saving, which would fall after any time on the form that must follow it.
function startingInput(scope, type) {
  const isFollowed = timesAfterOwn(type).length > 0;
  return {...defaultsOf(type.inputFields, scope), ...(isFollowed && {occurredAt: scope.now})};
}

async function recentValues({records}, type) {
  const fields = type.fields.filter((field) => field.recent);
  const recent =
    fields.length > 0 ? await records.find({of: type.category, limit: RECENT_RECORDS, withoutLinks: true}) : [];
  const valuesIn = (rows, key) => distinct(rows.map((record) => record.values[key]).filter(Boolean));
  const byKey = {};
  for (const {key} of fields) {
    const isCycleSubject = type.cycleDays && type.subject?.includes(key);
    const inUse = isCycleSubject ? await records.latestPerSubject(type.id, {withoutLinks: true}) : [];
    const isAlike = (other) => other.fieldsByKey[key]?.recent && (other === type || !other.private);
    const alike = recent.filter((record) => isAlike(typeOf(record.type)));
    byKey[key] = distinct([...valuesIn(inUse, key), ...valuesIn(alike, key).slice(0, RECENT_VALUES)]);
  }
  return byKey;
}

// A record that is guarded against edits, as a signed document is, cannot have its date put right. A copy's is
// put right on its master.
const correctableTypes = ({rules}) =>
  allTypes.filter(
    ({id, stage, register, shared}) => (stage || register) && (shared || rules('guardEdit', id).length === 0),
  );

async function preview(scope, type, input, id) {
  const previous = id && (await storedRecord(scope, id));
  const whole = previous ? {...inputOf(previous), ...input} : spread(typeOf(type), input)[0];
  return (await assess(scope, typeOf(type), [whole], previous))[0];
}

/** `lab.records` */
export function createRecords(lab) {
  const memory = {};
  const reading = (name) => (first, second) => lab.read((scope) => scope.records[name](first, second));
  const writing = (name) => (first, second, options) => lab.write((scope) => scope[name](first, second, options));
  return {
    get: reading('get'),
    find: reading('find'),
    latest: reading('latest'),
    page: reading('page'),
    count: reading('count'),
    add: writing('add'),
    addMany: writing('addMany'),
    update: writing('update'),
    remove: writing('remove'),
    removeMany: writing('removeMany'),

    /** Saves a form, and drops its draft in the same transaction. Gives the saved records. */
    saveForm: ({type, id, draftKey}, input, options) =>
      lab.write(async (scope) => {
        await removeDrafts(scope, [draftKey]);
        return id ? [await scope.update(id, input, options)] : scope.addMany(type, spread(typeOf(type), input));
      }),

    /** `[{record, problems}]` for new records, with nothing written. */
    checkMany: (type, inputs) => lab.read((scope) => assess(scope, typeOf(type), inputs)),

    /** `{record, problems}` for a new record or, given an id, an edit, with nothing written. */
    preview: (type, input, id) => lab.read((scope) => preview(scope, type, input, id)),

    /** A `preview` for a screen that asks at each key typed. It reads nothing twice until the lab changes. */
    previewAsTyped: (type, input, id) => lab.read((scope) => preview(scope, type, input, id), memory),

    /** The saved record that a new one, or an edit, seems to repeat. A form points to it, and saving is not refused. */
    lookAlike: (type, input, id) =>
      lab.read(async (scope) => {
        const entry = typeOf(type).lookAlikes && (await preview(scope, type, input, id));
        return entry && findLookAlike(scope, entry.record, id && (await storedRecord(scope, id)));
      }),

    /** `{question}` if the user must say more before an edit is saved, or else `{answer}`: the options for `update`. */
    questionAbout: (id, changes) =>
      lab.read(async (scope) => {
        const {problems, ...edit} = await assessEdit(scope, id, changes);
        refuseProblems(problems);
        return questionAbout(scope, edit);
      }),

    /** These two reject with the reason, so that a screen can give it before the user has typed anything. */
    requireEditable: (id) => lab.read((scope) => editableRecord(scope, id)),
    requireRemovable: (id) => lab.read((scope) => planRemoval(scope, [id])),

    /** There is such a record only if the phone's clock is wrong, or was when the record was entered. */
    latestAfterToday: () =>
      lab.read(async (scope) =>
        scope.records.latest({of: await typesUsedAfter(scope, correctableTypes(scope), scope.today)}),
      ),

    defaults: (type) => lab.read((scope) => startingInput(scope, typeOf(type))),
    recentValues: (type) => lab.read((scope) => recentValues(scope, typeOf(type))),
    linkChoices: (field, input, query, most) => lab.read((scope) => linkChoices(scope, field, input, query, most)),
  };
}
