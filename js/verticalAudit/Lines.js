import {t} from '../locale/Locale';
import {chipOf, nameOf} from '../records/definitions/Describe';
import {readEdits} from '../records/history/AuditQueries';
import {joinParts, sameNameKey} from '../utilities/Text';

export const chip = (tone, name) => ({tone, label: t(`verticalAudit.chips.${name}`)});

/** A line of the vertical audit, which opens its record. */
export const lineOf = (record, details, own) => ({
  title: nameOf(record),
  detail: joinParts(...details),
  chip: chipOf(record),
  record,
  ...own,
});

/** A link of the vertical audit for which there is no evidence. */
export const missing = (name, params) => ({
  title: t(`verticalAudit.missing.${name}`, params),
  chip: chip('problem', 'missing'),
});

/** Whether a record names the test or, naming none, has its analyte and no other device. */
export function isOfTest({values}, test) {
  const isSameDevice = !values.device || !test.values.device || values.device === test.values.device;
  return values.test
    ? values.test === test.id
    : isSameDevice && sameNameKey(values.analyte) === sameNameKey(test.values.name);
}

/** A record as it read at the end of a day. A value that was filled in only later is taken to have held all along. */
export async function asItWasOn(scope, record, day) {
  const laterEdits = (await readEdits(scope, [record]))(record).filter((edit) => edit.day > day);
  const values = {...record.values};
  for (const [key, [old]] of laterEdits.flatMap((edit) => Object.entries(edit.diff))) {
    values[key] = old ?? values[key];
  }
  return (await scope.records.link([{...record, values}]))[0];
}
