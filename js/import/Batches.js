import {allTypes} from '../records/definitions/Definitions';
import {selectOperators} from '../records/operators/OperatorQueries';
import {saveOperator} from '../records/operators/Operators';
import {typesLinkingTo} from '../records/reading/LinkQueries';
import {assessUnjudged} from '../records/writing/Assess';
import {readReason} from '../records/writing/RecordWriter';
import {RuleError} from '../utilities/Errors';
import {distinct} from '../utilities/Lists';
import {operatorsAddedBy} from './Directories';
import {leftOutOf, withNewRows} from './Edited';
import {withRowsMatched} from './Kinds';
import {forgetNames, rememberLayout} from './Layouts';
import {basisOf, planImport} from './Preview';

// Each import is an `import_batch` record, whose id marks the records that it added.

/** The ids of the types that a batch added, in the order in which it added them. */
export const typesAddedBy = ({values}) => values.importType.split(' ');

/** The preview's accepted rows, planned again in the lab as it now is. They must all still be accepted. */
async function planAgain(scope, {mapping, entries}, earlierPlans, batchId) {
  const rows = distinct(entries.map(({row}) => row)).map((row) => ({...row, reasons: [], records: undefined}));
  const confirmed = withNewRows(withRowsMatched(mapping, earlierPlans), rows, true);
  const plan = await planImport(scope, confirmed, rows, {batchId, areInOrder: true});
  if (plan.rejected.length > 0 || plan.entries.length !== entries.length) {
    throw new RuleError('import.refused.recordedSince');
  }
  return plan;
}

/** The entries with what was typed in the preview, which the importer's `complete` gives as a Map. */
async function completed(scope, preview, entries, answers) {
  const {type, complete} = preview.mapping.format;
  const additions = complete?.(preview, answers) ?? new Map();
  const positions = [...preview.entries.keys()].filter((index) => additions.has(preview.entries[index]));
  const inputs = positions.map((index) => ({...entries[index].input, ...additions.get(preview.entries[index])}));
  const checks = inputs.length > 0 ? await assessUnjudged(scope, type, inputs) : [];
  const whole = [...entries];
  checks.forEach(({record, problems}, index) => {
    // What was typed answers a verdict, and does not change it.
    const values = {...entries[positions[index]].record.values, ...record.values};
    whole[positions[index]] = {record: {...record, values}, problems};
  });
  return whole;
}

export async function commitImport(scope, preview, {fileName, onProgress, ...answers}) {
  const {mapping, parts, rows, rejected} = preview;
  const isCurrent = parts.length === 1 && preview.created.length === 0 && preview.basis === (await basisOf(scope));
  const batch = await scope.add('import_batch', {
    fileName,
    importType: parts.map((part) => part.mapping.format.id).join(' '),
    added: rows.length - rejected.length,
    rejected: rejected.length,
  });
  const plans = [];
  for (const part of parts) {
    const answered = {...part.mapping, matches: mapping.matches};
    const plan = isCurrent ? part : await planAgain(scope, {...part, mapping: answered}, plans, batch.id);
    const entries = await completed(scope, part, plan.entries, answers);
    await scope.together(async () => {
      await scope.addAssessed(part.mapping.format.id, entries, {
        batchId: batch.id,
        onProgress: (fraction) => onProgress?.((plans.length + fraction) / parts.length),
      });
      await part.mapping.format.keepTyped?.(
        scope,
        {
          typed: leftOutOf(part.mapping, part.typed),
          added: plan.entries.map(({record}) => record),
          repeated: part.repeated,
        },
        batch,
      );
    });
    plans.push(plan);
  }
  await rememberLayout(scope, mapping, batch.id);
  const operators = plans
    .flatMap(({created}) => created)
    .filter(({field}) => field.type === 'operator')
    .map(({value}) => value);
  return operators.length > 0 ? scope.amend(batch.id, {operators: operators.join(' ')}) : batch;
}

async function unused(scope, things) {
  const left = [];
  for (const {id, seq = 0} of things) {
    if ((await typesLinkingTo(scope, [{id, seq}])).length === 0) {
      left.push(id);
    }
  }
  return left;
}

const removeRecords = (scope, records, reason) =>
  scope.removeMany(
    records.map(({id}) => id),
    reason,
  );

/** What the import created for its names goes too, unless something else has come to use it. */
export async function undoImport(scope, formats, batchId, typedReason) {
  const reason = readReason(typedReason);
  const batch = await scope.records.get(batchId);
  const added = (of) => scope.records.find({of, batchId, asListed: true, withoutLinks: true});
  for (const format of [...formats].reverse()) {
    const {type, remove = removeRecords} = format;
    await remove(scope, await added(type.id), reason, batch);
    await forgetNames(scope, format, (id, answeredFor) => answeredFor === batchId);
  }

  const registers = allTypes.filter(({register}) => register).map(({id}) => id);
  await scope.removeMany(await unused(scope, await added(registers)), reason);
  const isTheirs = ({id}) => operatorsAddedBy([batch]).includes(id) && id !== scope.operatorId;
  for (const id of await unused(scope, (await selectOperators(scope)).filter(isTheirs))) {
    await saveOperator(scope, {id, active: false});
  }
  await scope.amend(batchId, {undoReason: reason});
}
