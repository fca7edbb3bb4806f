import {typeOf} from '../records/definitions/Definitions';
import {inputOf} from '../records/definitions/Values';
import {startingDates} from '../records/Renewals';

async function startingValues(lab, {type, id, prefill}) {
  if (id) {
    return {
      ...inputOf(await lab.records.requireEditable(id)),
      attachments: await lab.attachments.of(id),
      type,
      ...prefill,
    };
  }
  // A due item has already said what its record is about, which may be the whole lab.
  const {fieldsByKey, subject = []} = typeOf(type);
  const isSettled = subject.includes('section') && subject.some((key) => prefill?.[key]);
  const section = fieldsByKey.section && !isSettled && (await lab.sections.read()).mine;
  const values = {...(await lab.records.defaults(type)), ...(section && {section}), type: typeOf(type).id, ...prefill};
  for (const [key, day] of Object.entries(await lab.read((scope) => startingDates(scope, values)))) {
    values[key] ??= day;
  }
  return values;
}

// A revision starts with the files of the document that owns it. Once it has one of its own, the rest were kept on purpose.
async function inheritedFiles(lab, {type, attachments = [], ...values}) {
  const ownerId = values[typeOf(type).linkFields.find((field) => field.owner)?.key];
  const owned = ownerId ? await lab.attachments.of(ownerId) : [];
  return attachments.every((file) => owned.some(({path}) => path === file.path)) ? attachments : [];
}

/** What a form opens with: its `values`, and the `inherited` files that a newly picked one replaces. */
export async function startOfForm(lab, params) {
  const values = await startingValues(lab, params);
  return {values, inherited: await inheritedFiles(lab, values)};
}
