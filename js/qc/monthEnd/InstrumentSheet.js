import {monthAxis} from '../../charts/MonthAxis';
import {groupOn} from '../../groups/Groups';
import {t} from '../../locale/Locale';
import {daysBetween} from '../../utilities/Dates';
import {joinParts} from '../../utilities/Text';
import {qcChartSpec} from '../ChartSpec';
import {RESULT} from '../Results';
import {readLooseControls} from '../standing/Controls';
import {isOverGoal, readQcMonth} from './QcMonth';

const COLUMNS = ['n', 'mean', 'sd', 'cv', 'bias', 'lastCv', 'goal'];

const isFlagged = (row) => Boolean(row.drift) || isOverGoal(row);

function tableRow(row, period) {
  const warnings = {cv: isOverGoal(row), bias: row.drift};
  return {
    name: joinParts(row.name, row.unit),
    cells: COLUMNS.map((key) => ({text: String(row[key] ?? '–'), tone: warnings[key] ? 'warning' : undefined})),
    entry: row.series && {route: 'QcChart', params: {seriesId: row.series, period}},
  };
}

/** The series and panels that name no instrument, and then the last result of each qualitative control, in no section. */
async function looseOf(scope, period) {
  const controls = (await readLooseControls(scope, period)).filter(
    ({existsOn, log}) => existsOn(period.to) || log.length > 0,
  );
  const registers = controls
    .flatMap(({series, panel}) => series ?? panel ?? [])
    .sort((one, other) => other.seq - one.seq);
  return [
    ...(await scope.records.link(registers)),
    ...controls.filter(({series, panel}) => !series && !panel).map(({log}) => ({...log.at(-1), links: {}})),
  ];
}

export const instrumentSheet = {
  log: 'qc',
  icon: 'chart-line-variant',
  of: 'equipment',
  logs: RESULT,
  source: 'iqc',
  looseOf,
  sharedOn: groupOn,
  read: readQcMonth,
  owedBy: {qc_series: () => true, qc_panel: ({due}) => due === 'cycle'},

  tableOf: ({rows = []}, period) =>
    rows.length > 0 && {
      title: t('monthEnd.qc.title'),
      note: t('monthEnd.qc.note'),
      columns: COLUMNS.map((key) => t(`monthEnd.qc.${key}`)),
      rows: [...rows.filter(isFlagged), ...rows.filter((row) => !isFlagged(row))].map((row) => tableRow(row, period)),
    },

  chartOf({trace = []}, period) {
    const {yDomain, lines, bands} = qcChartSpec({results: []});
    return (
      trace.length > 0 && {
        ...monthAxis(period),
        note: t('monthEnd.qc.chart'),
        yDomain,
        bands,
        lines: lines
          .filter(({y}) => y % 3 === 0)
          .concat(lines.filter(({y}) => Math.abs(y) === 2).map(({rightLabel, ...line}) => line)),
        points: trace.map(({day, z, passed}) => ({
          x: daysBetween(period.from, day) + 0.5,
          y: z,
          tone: passed ? 'done' : 'problem',
        })),
      }
    );
  },
};
