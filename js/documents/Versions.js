import {t} from '../locale/Locale';
import {addMonths, latest} from '../utilities/Dates';

// A version holds the facts. Its document repeats those of the standing version, for lists, links and Inspection.

const CONTENT = ['title', 'docType', 'reviewIntervalMonths', 'clauseRefs', 'owner', 'section', 'paperCopies'];
const STANDING = ['version', 'state', 'approvedOutside', 'publishedOn', 'lastReviewedOn', 'note'];
const TYPED_VERSION =
  /^(?:v|ver|version|rev|revision|issue|ed|edition)?\.?\s*(?:0*(\d{1,6}(?:[.,]\d{1,4}){0,2}[a-z]?)|(a?[a-z](?:[/.-]?\d{1,3})?))$/i;

const valuesOf = ({values}, keys) => Object.fromEntries(keys.map((key) => [key, values[key]]));

/** What an author writes, and a revision can change. */
export const contentOf = (record) => valuesOf(record, CONTENT);

export const standingOf = (record) => valuesOf(record, STANDING);

/** "3" for "v3" or "Rev. 03", and "B" for "rev b". Undefined for what is no version. */
export function readVersion(typed) {
  const [, numbered, lettered] = TYPED_VERSION.exec(typed.normalize('NFKC')) ?? [];
  return numbered?.replaceAll(',', '.').toLowerCase() ?? lettered?.toUpperCase();
}

function lettersAfter(letters) {
  const [start, last] = [letters.slice(0, -1), letters.at(-1)];
  if (last === 'Z') {
    return `${lettersAfter(start)}A`;
  }
  return last ? start + String.fromCharCode(last.charCodeAt(0) + 1) : 'A';
}

/** 2.1a is followed by 3, B by C, and A/0 by A/1. */
export function numberAfter({values: {version}}) {
  if (/^\d/.test(version)) {
    return String(parseInt(version, 10) + 1);
  }
  const raised = (count) => String(Number(count) + 1).padStart(count.length, '0');
  return /\d$/.test(version) ? version.replace(/\d+$/, raised) : lettersAfter(version);
}

/** A document's versions are written one after another, however they are numbered. */
export const highestFirst = (one, other) => other.seq - one.seq;

export const referenceOf = (document, version) => t('documents.reference', {code: document.values.code, version});

export const OPEN_STATES = ['draft', 'in_review', 'approved'];

export const isOpen = ({values}) => OPEN_STATES.includes(values.state);

/** Of a document's versions, highest first, the last that was published or else its first draft. */
export const standingVersion = (versions) => versions.find(({values}) => values.publishedOn) ?? versions[0];

export const wasInForceOn = ({values}, day) => values.publishedOn <= day && !(values.obsoletedOn < day);

/** The values of a document that follow from its standing version. */
export function consequencesOf({version, state, publishedOn, lastReviewedOn, reviewIntervalMonths, clauseRefs}) {
  const isInForce = state === 'published';
  const isDated = isInForce && publishedOn && reviewIntervalMonths;
  return {
    versionName: version && t('documents.version', {version}),
    nextReviewDue: isDated ? addMonths(latest(publishedOn, lastReviewedOn), reviewIntervalMonths) : null,
    publishedClauseRefs: isInForce ? clauseRefs : null,
  };
}

/** What a new `document_version` of this document starts with. Files are not carried over. */
export const newVersionOf = (document) => ({...contentOf(document), document: document.id});
