import {t} from '../locale/Locale';
import {correctionNoteOf} from '../records/definitions/Corrected';
import {chipOf, nameOf} from '../records/definitions/Describe';
import {problemChip, problemDate, problemTitle} from '../standing/Problems';
import {joinParts} from '../utilities/Text';

export const chip = (tone, name) => ({tone, label: t(`verticalAudit.chips.${name}`)});

/** A line of the vertical audit, which opens its record. */
export const lineOf = (record, details, own) => ({
  title: nameOf(record),
  detail: joinParts(...details, correctionNoteOf(record)),
  chip: chipOf(record),
  record,
  ...own,
});

/** A link of the vertical audit for which there is no evidence. */
export const missing = (name, params) => ({
  title: t(`verticalAudit.missing.${name}`, params),
  chip: chip('problem', 'missing'),
});

/** A line for a problem of something's standing. */
export const problemLine = (problem, about, own) => ({
  title: problemTitle(problem),
  detail: joinParts(about, problemDate(problem)),
  chip: problemChip(problem),
  record: problem.record,
  problem: problem.reason,
  ...own,
});
