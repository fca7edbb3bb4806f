import {exclusionSignature, exclusionText} from '../../exclusions/Wording';
import {formatCount, formatPeriod} from '../../locale/Formats';
import {t, translateDefinition} from '../../locale/Locale';
import {categoryOf} from '../../records/definitions/Definitions';
import {
  clauseHeading,
  clauseNumber,
  fullClauseTitle,
  isUnderClause,
  parentClause,
} from '../../records/evidence/Clauses';
import {distinct, groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {columnsOf} from '../page/Page';
import {recordTable} from '../page/RecordTable';

export const INDEX = 'index.html';
export const RECORDS_FOLDER = 'records';

const titleOf = ({type}) => distinct([categoryOf(type.id).title, type.title].map(translateDefinition)).join(': ');

const toIndex = () => ({href: `../${INDEX}`, caption: t('reports.pack.toIndex')});

/** The file name of a section's page. Without a number, that of its list of pages. */
export const pageName = (plan, section, number) =>
  `${[plan.sections.indexOf(section) + 1, section.type.id, number].filter(Boolean).join('-')}.html`;

function sectionFrame({clauses, period}, section, subtitle) {
  const numbers = clauses.filter(({sections}) => sections.includes(section)).map(({id}) => clauseNumber(id));
  return {title: titleOf(section), subtitle: joinParts(numbers.join(', '), subtitle), period};
}

export function recordsPage(plan, section, {number, isLast, records, filesOf}) {
  const isOnly = number === 1 && isLast;
  const way = (target, key) => ({href: pageName(plan, section, target), caption: t(`reports.pack.${key}`)});
  const staysInForce = records.some(({day}) => day < plan.period.from);
  return {
    ...sectionFrame(plan, section, !isOnly && t('reports.pack.page', {number})),
    ways: [
      toIndex(),
      !isOnly && way(undefined, 'allPages'),
      number > 1 && way(number - 1, 'earlier'),
      !isLast && way(number + 1, 'later'),
    ].filter(Boolean),
    blocks: [{notes: [staysInForce && t('reports.pack.inForce')], ...recordTable(records, {filesOf})}],
  };
}

/** `spans` are the `{from, to}` of each of the section's pages. */
export function contentsPage(plan, section, spans) {
  const rows = spans.map((span, index) => [
    {links: [{href: pageName(plan, section, index + 1), caption: t('reports.pack.page', {number: index + 1})}]},
    {text: formatPeriod(span)},
  ]);
  return {
    ...sectionFrame(plan, section),
    ways: [toIndex()],
    blocks: [{columns: columnsOf({page: 25, date: 75}), rows}],
  };
}

export const packSummary = ({recordCount, fileCount}) =>
  joinParts(t('common.records', {count: recordCount}), t('reports.pack.files', {count: fileCount}));

function clauseRows(plan, {id, sections, exclusion}, firstPages) {
  const parent = parentClause(id);
  const isListed = parent && (!parentClause(parent) || plan.chosen.includes(id) || exclusion?.values.clause === id);
  const isCovered = plan.clauses.some((other) => other.sections.length > 0 && isUnderClause(other.id, id));
  const rows = sections.map((section) => [
    {links: [{href: `${RECORDS_FOLDER}/${firstPages.get(section)}`, caption: titleOf(section)}]},
    {text: formatCount(section.count)},
  ]);
  if (isListed && exclusion) {
    rows.unshift([{text: exclusionText(exclusion), asides: [exclusionSignature(exclusion)]}, {}]);
  } else if (isListed && rows.length === 0) {
    rows.push([{asides: [t(isCovered ? 'reports.pack.below' : 'reports.none')]}, {}]);
  }
  const heads = [{text: clauseNumber(id)}, {text: fullClauseTitle(id)}];
  return rows.map((cells, index) => [...(index === 0 ? heads : [{}, {}]), ...cells]);
}

/** Lists every second-level or chosen clause, and those below them that have evidence or do not apply. */
export function indexPage(plan, {firstPages, fileCount, missing}) {
  const chapters = [...groupBy(plan.clauses, ({id}) => id.split('.')[0])].map(([id, clauses]) => ({
    heading: clauseHeading(id),
    columns: columnsOf({clause: 14, topic: 34, evidence: 40, records: 12}),
    rows: clauses.flatMap((clause) => clauseRows(plan, clause, firstPages)),
  }));
  const notes = [
    t('inspection.countsNote'),
    t('reports.pack.leftOut'),
    missing.length > 0 && t('reports.pack.missing', {count: missing.length}),
  ];
  return {
    title: t('reports.pack.title'),
    subtitle: joinParts(t('inspection.standard'), packSummary({...plan, fileCount})),
    period: plan.period,
    blocks: [{notes}, ...chapters],
  };
}
