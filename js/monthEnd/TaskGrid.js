import {t} from '../locale/Locale';
import {daysOf} from '../utilities/Dates';
import {chunksOf, distinct} from '../utilities/Lists';
import {shortNamesOf} from '../utilities/ShortNames';
import {joinParts} from '../utilities/Text';

/** How each mark of a grid is drawn. A cell shows the initials of whoever did the work, and then its `sign`. */
export const GRID_MARKS = {
  done: {tone: 'done', sign: ''},
  problem: {tone: 'problem', sign: '!'},
  missed: {tone: 'todo', sign: '×'},
  closed: {tone: 'neutral', sign: '–'},
  outage: {tone: 'neutral', sign: '/'},
};

/**
 * Gives `gridOf(tasks, period)`, the `grid` of a sheet's contents. A task is `{name, on(day)}`, which gives nothing or
 * `{mark, entry}`, with one of the GRID_MARKS and the record that was entered, if any. An item of a checklist
 * gives its answer as `text` instead.
 */
export async function readGridMaker(scope) {
  const {operators} = scope;
  return (tasks, period) => {
    const days = daysOf(period);
    const marks = tasks.map((task) => days.map(task.on));
    const signers = new Set(marks.flat().map((cell) => cell?.entry?.operatorId));
    const people = operators.filter(({id}) => signers.has(id));
    const names = shortNamesOf(people);
    const cellOf = ({mark, entry, text}) => ({
      mark,
      ...(text && {text}),
      ...(entry && {by: names.get(entry.operatorId)?.initials}),
    });
    return {
      rows: tasks.map(({name}, index) => ({name, cells: marks[index].map((cell) => (cell ? cellOf(cell) : null))})),
      people: people.map(({id, name}) => ({name, initials: names.get(id).initials})),
    };
  };
}

export const gridCellText = (cell) => (cell ? `${cell.text ?? cell.by ?? ''}${GRID_MARKS[cell.mark].sign}` : '');

/** The grid cut into bands of so many days, to fit a page: `[{days, rows}]`. A band leaves out the tasks that are blank in it. */
export const gridBands = ({rows}, period, length) =>
  chunksOf(daysOf(period), length)
    .map((days, band) => ({
      days,
      rows: rows
        .map(({name, cells}) => ({name, cells: cells.slice(band * length, (band + 1) * length)}))
        .filter(({cells}) => cells.some(Boolean)),
    }))
    .filter((band) => band.rows.length > 0);

/** What the grid's initials and signs stand for. */
export function gridLegend({rows, people}) {
  const used = distinct(rows.flatMap(({cells}) => cells.flatMap((cell) => cell?.mark ?? [])));
  return joinParts(
    ...people.map(({initials, name}) => `${initials} ${name}`),
    ...used.map((mark) => GRID_MARKS[mark].sign && `${GRID_MARKS[mark].sign} ${t(`monthEnd.marks.${mark}`)}`),
  );
}
