import {t} from '../../locale/Locale';
import {nameOf} from '../../records/definitions/Describe';
import {columnsOf} from '../page/Page';

export async function verticalAuditSheet(lab, {testId, day}) {
  const {test, sections} = await lab.verticalAudit.on(testId, day);
  return {
    title: t('reports.verticalAudit.title', {name: nameOf(test)}),
    period: {from: day, to: day},
    blocks: sections.map(({title, lines}) => ({
      heading: title,
      columns: columnsOf({evidence: 38, details: 42, state: 20}),
      rows: lines.map((line) => [{text: line.title}, {text: line.detail}, {chip: line.chip}]),
    })),
  };
}
