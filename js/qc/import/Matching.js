import {directoryFor, directoryOf} from '../../import/Directories';
import {prepareEntries} from '../../import/Entries';
import {SKIP} from '../../import/Names';
import {BRACKETED} from '../../import/reader/HeadingWords';
import {givenValues, keysInFile} from '../../import/reader/Mapping';
import {reasonAbout} from '../../import/reader/Rows';
import {t} from '../../locale/Locale';
import {textOf} from '../../records/definitions/Describe';
import {dayOf, earliest, latest} from '../../utilities/Dates';
import {distinct, groupBy, onceEach} from '../../utilities/Lists';
import {lotInUse, readOpenLots} from '../ReagentLots';
import {assayOf, isOtherUnit, sortSeries} from '../Series';
import {controlDirectory, controlTest, DOUBTFUL, isAnsweredBy, namedBy, patientTest} from './ControlCodes';
import {seriesForFile} from './FileSeries';
import {readOverruled} from './Overruled';

function assayDirectory(series) {
  const items = [...groupBy(series, assayOf)].map(([value, [one]]) => ({
    value,
    label: one.values.analyte,
    detail: textOf(one, 'device'),
    values: one.values,
  }));
  return directoryOf(items, {unknown: (name) => t('qc.import.unknownAnalyte', {name})});
}

function narrowed(some, isWanted) {
  const wanted = some.filter(isWanted);
  return wanted.length > 0 ? wanted : some;
}

// Where a row names no lot, it is of the one that was in use at its time. The first lot covers all earlier times.
function inUseAt(series, occurredAt, day) {
  const unended = narrowed(series, ({values}) => !(values.endedOn < day));
  if (unended.length < 2) {
    return unended;
  }
  const since = latest(occurredAt, earliest(...unended.map((one) => one.occurredAt)));
  const begun = unended.filter((one) => one.occurredAt <= since);
  return narrowed(begun, ({values, updatedAt}) => !values.endedOn || occurredAt < updatedAt);
}

const codeIn = ({control, controlLot}) => `${control ?? ''} ${controlLot ?? ''}`.trim();

const unitIn = ({table}, {name, values, columns}) =>
  values.unit ?? (name && table.headings[columns.value.index].match(BRACKETED)?.at(-1).slice(1, -1));

/** Gives `seriesFor(row)`. A row that has none is rejected, waits for an answer, or is skipped. */
async function createMatcher(scope, mapping, names, series) {
  const {fieldsByKey} = mapping.format;
  const [byAssay, byDevice] = [assayOf, ({values}) => values.device].map((keyOf) => groupBy(series, keyOf));
  const controlsOn = onceEach((device) => controlDirectory(byDevice.get(device)));
  const namedOn = onceEach((device) => onceEach((values) => namedBy(values, byDevice.get(device)), codeIn));
  const [assays, devices] = [
    assayDirectory(series),
    mapping.columns.device && (await directoryFor(scope, fieldsByKey.device)),
  ];
  const given = givenValues(mapping);
  const dayAt = onceEach(dayOf);
  const settlersOf = onceEach(() => onceEach(() => new Map()));

  function settle(row, key, name, directory, narrow) {
    const isPrivate = key === 'control' && row.isPrivate;
    const settlers = settlersOf(isPrivate ? 'private' : key)(narrow?.device);
    if (!settlers.has(name)) {
      const field = {...fieldsByKey[key], neverBlank: true};
      settlers.set(name, names.settlerOf({field, name, directory, narrow, isPrivate}));
    }
    const {value, answer} = settlers.get(name)(row);
    if (answer === SKIP) {
      row.skipped = isPrivate ? NOT_CONTROLS : 'qc.import.leftOut';
    }
    return value;
  }

  function refuse(row, key, cause, params) {
    row.reasons.push(reasonAbout(mapping, row, fieldsByKey[key], t(cause, params)));
  }

  const controlsOf = onceEach((assay) => {
    const ofAssay = byAssay.get(assay);
    const {device} = ofAssay[0].values;
    return onceEach((values) => {
      const {named, isOutright} = namedOn(device)(values);
      return {device, code: codeIn(values), isOutright, named: ofAssay.filter((one) => named.includes(one))};
    }, codeIn);
  });

  function ofControl(row, values, assay) {
    const {device, code, isOutright, named} = controlsOf(assay)(values);
    const {occurredAt = scope.now} = values;
    const fitting = (some) => inUseAt(some, occurredAt, dayAt(occurredAt));
    const outright = isOutright && !row.isPrivate && fitting(named);
    if (outright && outright.length < 2) {
      return outright;
    }
    const answer = code
      ? settle(row, 'control', code, controlsOn(device), {device})
      : refuse(row, 'control', 'import.problems.blank');
    row.isPrivate &&= !answer;
    return answer && fitting(named.filter((one) => isAnsweredBy(one, answer)));
  }

  return (row) => {
    const values = Object.assign({}, given, row.values);
    const device = row.values.device ? settle(row, 'device', values.device, devices) : values.device;
    const assay =
      values.analyte &&
      (device || !values.device) &&
      settle(row, 'analyte', values.analyte, assays, device && {device});
    const found = assay && ofControl(row, values, assay);
    const unit = found && (unitIn(mapping, row) ?? given.unit);
    if (found && found.length !== 1) {
      refuse(
        row,
        'control',
        `qc.import.${found.length > 1 ? 'severalLots' : 'noTarget'}`,
        byAssay.get(assay)[0].values,
      );
    } else if (found && isOtherUnit(found[0], unit)) {
      refuse(row, row.columns.unit ? 'unit' : 'value', 'qc.import.otherUnit', {unit, own: found[0].values.unit});
    }
    return found?.[0];
  };
}

/** The importer's `prepare`. An analyser's rows name a test and a control; those of a list's own export name a series. */
export async function prepareResults(scope, mapping, names, rows) {
  const entriesOf = await prepareEntries(scope, mapping, names);
  if (namesSeries(mapping)) {
    rows.filter(patientTest(mapping)).forEach((row) => (row.skipped = NOT_CONTROLS));
    return entriesOf;
  }
  const [first = scope.now] = distinct(rows.map(({values}) => values.occurredAt)).sort();
  const series = sortSeries(await seriesForFile(scope, mapping, rows, dayOf(first)));
  const isControl = controlTest(mapping, series);
  const seriesFor = await createMatcher(scope, mapping, names, series);
  const matched = new Map();
  for (const row of rows) {
    const certainty = isControl(row);
    if (certainty) {
      row.isPrivate = certainty === DOUBTFUL;
      matched.set(row, seriesFor(row));
      // A stray quotation mark draws the lines after it into one cell.
      row.isPrivate ||= row.cells.some((cell) => cell?.includes('\n'));
    } else {
      row.skipped = NOT_CONTROLS;
    }
  }
  const wasOverruled = await readOverruled(scope);
  matched.forEach((one, row) => wasOverruled(one, row) && (row.skipped = 'qc.import.overruled'));
  const lotsOn = await readOpenLots(scope, distinct(matched.values()).filter(Boolean), dayOf(first));
  const dayAt = onceEach(dayOf);
  return (row) =>
    entriesOf(row).map(({input, links}) => {
      const lots = input.reagentLot ? [] : lotsOn(matched.get(row), dayAt(input.occurredAt));
      input.series = matched.get(row).id;
      input.reagentLot ??= lotInUse(lots, mapping.chosenLots);
      return {input, links, sources: SOURCES, openLots: lots};
    });
}

const SOURCES = {series: 'control'};

export const CONTROL_KEYS = ['control', 'controlLot', 'sampleType'];

export const NOT_CONTROLS = 'qc.import.notControls';

// One series cannot be given for rows that say what they are: some may be another level's, or a patient's.
export const namesSeries = (mapping) =>
  Boolean(
    mapping.columns.series ||
    (givenValues(mapping).series && !['analyte', ...CONTROL_KEYS].some((key) => keysInFile(mapping).has(key))),
  );
