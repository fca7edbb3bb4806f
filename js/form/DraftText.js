import {formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {nounOf, textOf} from '../records/definitions/Describe';
import {targetKeysOf} from '../records/Drafts';
import {distinct} from '../utilities/Lists';
import {joinParts, shorten} from '../utilities/Text';

const LONGEST_PART = 50;
const MOST_PARTS = 3;

// What it is for, then what was typed. Anyone may be looking at the phone, so a private draft gives only its kind.
function aboutOf(record, prefill = record.values) {
  const {name, fields, fieldsByKey, private: isPrivate} = typeOf(record.type);
  const firstText = fields.filter((field) => field.type === 'text' && field.required).slice(0, 1);
  const isTelling = ({type, hidden}) => type === 'link' || !(hidden || type === 'select');
  const targets = targetKeysOf(record.type, prefill).filter((key) => isTelling(fieldsByKey[key]));
  const keys = isPrivate ? [] : [...targets, ...name, ...firstText.map(({key}) => key)];
  const texts = distinct(keys.map((key) => textOf(record, key))).filter(Boolean);
  const telling = texts.filter((text) => !texts.some((other) => other.endsWith(` ${text}`)));
  return joinParts(...telling.slice(0, MOST_PARTS).map((text) => shorten(text, LONGEST_PART)));
}

/** What a draft is, as an ItemCard says it. */
export const cardOfDraft = ({record, place, savedAt}) => ({
  icon: 'file-edit-outline',
  title: place.title ?? (record ? nounOf(record) : t('form.draft.untitled')),
  subtitle: record && aboutOf(record, place.params.id ? {} : place.params.prefill),
  chip: place.wasPicking && {tone: 'warning', label: t('form.draft.fileLost')},
  caption: t(place.params.id ? 'form.draft.changed' : 'form.draft.begun', {when: formatInstant(savedAt)}),
});
