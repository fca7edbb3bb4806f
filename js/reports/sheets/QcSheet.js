import {chartToSvg, traceToSvg} from '../../charts/ChartSvg';
import {t, translateDefinition} from '../../locale/Locale';
import {marksKey, qcChartSpec} from '../../qc/ChartSpec';
import {distanceText, figuresOf, ruleName, ruleNames, targetText} from '../../qc/Wording';
import {correctionNoteOf} from '../../records/definitions/Corrected';
import {typeOf} from '../../records/definitions/Definitions';
import {chipOf, clockMarkOf, nameOf, textOf} from '../../records/definitions/Describe';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {columnsOf} from '../page/Page';
import {dateCell} from '../page/RecordTable';
import {requirePrintable} from '../Paging';

const COLUMNS = {date: 12, result: 22, rules: 12, state: 13, action: 27, signer: 14};

const levelOf = ({values}) => joinParts(values.level, values.lot);

const resultRow = (result, allLevels) => [
  dateCell(result),
  {
    text: textOf(result, 'value'),
    asides: [allLevels && levelOf(result.links.series), distanceText(result.values.z), correctionNoteOf(result)],
  },
  {text: ruleNames(result.values)},
  {chip: chipOf(result)},
  {text: result.values.action, asides: [textOf(result, 'patientImpact')]},
  {text: textOf(result, 'operatorId'), asides: [clockMarkOf(result)]},
];

// A series can be edited, so these come from what its results were judged by.
function judgedBy({series, results}) {
  const judged = results.map((result) => result.values);
  const targets = distinct(judged.map(({mean, sd}) => targetText(mean, sd, series.values.unit)));
  const rules = distinct(judged.flatMap((values) => values.rules ?? [])).map(ruleName);
  return [
    {label: t('reports.qc.target'), value: targets.join(', ')},
    {label: translateDefinition(typeOf(series.type).fieldsByKey.rules.label), value: rules.join(', ')},
  ].filter(({value}) => value);
}

const traceBlocks = ({traces, results}) =>
  traces.map(({series, statistics}, index) => ({
    subheading: levelOf(series),
    svg: traceToSvg(index),
    facts: [
      ...figuresOf(statistics),
      ...judgedBy({series, results: results.filter(({subject}) => subject === series.id)}),
    ],
  }));

export async function qcSheet(lab, {seriesId, period, allLevels}) {
  const chart = await lab.qc.chart(seriesId, {period, allLevels});
  const {series, results, hits, statistics, target} = chart;
  const rejected = results.filter(({values}) => !values.accepted).length;
  const corrected = await lab.read(({records}) => records.link(results.filter((result) => result.corrected)));
  const rowOf = (result) => resultRow(result, allLevels);
  requirePrintable(hits.length + corrected.length);
  return {
    title: t('reports.qc.title', {
      name: allLevels ? joinParts(series.values.analyte, t('qc.chart.allLevels')) : nameOf(series),
    }),
    subtitle: textOf(series, 'device'),
    period,
    blocks: [
      !allLevels && {facts: judgedBy(chart)},
      {
        svg: chartToSvg(qcChartSpec(chart)),
        facts: allLevels ? [] : figuresOf(statistics),
        notes: [
          rejected > 0 && t('qc.chart.leftOut', {count: rejected}),
          !target && !allLevels && t('qc.chart.severalTargets'),
          marksKey(chart.events),
        ],
      },
      ...(allLevels ? traceBlocks(chart) : []),
      {
        heading: t('qc.chart.hits'),
        columns: columnsOf(COLUMNS),
        rows: hits.map(rowOf).reverse(),
        empty: t(results.length > 0 ? 'qc.chart.noHits' : 'qc.chart.noResults'),
      },
      corrected.length > 0 && {
        heading: t('reports.qc.corrected'),
        columns: columnsOf(COLUMNS),
        rows: corrected.map(rowOf),
      },
    ].filter(Boolean),
  };
}
