import {t} from '../locale/Locale';
import {addMonths, latest} from '../utilities/Dates';

// A version holds the facts. Its document repeats those of the standing version, for lists, links and Inspection.

const CONTENT = ['title', 'docType', 'reviewIntervalMonths', 'clauseRefs', 'owner', 'section', 'paperCopies'];
const STANDING = ['version', 'state', 'approvedOutside', 'publishedOn', 'lastReviewedOn', 'note'];
const TYPED_VERSION = /^(?:v|ver|version|rev|revision|issue|ed|edition)?\.?\s*0*(\d{1,6}(?:[.,]\d{1,4}){0,2})$/i;

const valuesOf = ({values}, keys) => Object.fromEntries(keys.map((key) => [key, values[key]]));

/** What an author writes, and a revision can change. */
export const contentOf = (record) => valuesOf(record, CONTENT);

export const standingOf = (record) => valuesOf(record, STANDING);

/** "3" for "v3", "Rev. 03" and the like. Undefined for what is no version number. */
export const readVersion = (typed) => TYPED_VERSION.exec(typed.normalize('NFKC'))?.[1].replaceAll(',', '.');

const wholeNumberOf = ({values}) => parseInt(values.version, 10);

export const numberAfter = (version) => String(wholeNumberOf(version) + 1);

export const highestFirst = (one, other) => wholeNumberOf(other) - wholeNumberOf(one);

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
