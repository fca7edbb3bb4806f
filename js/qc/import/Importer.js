import {givenValues, keysInFile} from '../../import/reader/Mapping';
import {nameCell, numberCell} from '../../import/reader/ValueCells';
import {typeOf} from '../../records/definitions/Definitions';
import {RuleError} from '../../utilities/Errors';
import {RESULT} from '../Results';
import {CONTROL_KEYS, namesSeries, prepareResults} from './Matching';
import {removeImported} from './Overruled';
import {findTyped, keepTyped, moveTyped} from './Typed';
import {actionFor, isRejected} from './Verdicts';

const REMARK_HEADING = /(^|[^a-z])(flags?|marks?|alarms?|comments?|status|units?|age|rack|position)$/i;

const text = (label, ...headings) => ({type: 'text', cell: nameCell, label, headings});

const number = numberCell(typeOf(RESULT).fieldsByKey.value);

// An analyser that could not measure writes stars or the like.
const resultCell = {
  ...number,
  read: (cell, column) =>
    /\d/.test(cell.normalize('NFKC')) ? number.read(cell, column) : {problem: 'qc.import.noResult'},
};

function mappingObstacle(scope, mapping) {
  const has = (key) => keysInFile(mapping).has(key);
  const isNamed = (has('analyte') || givenValues(mapping).analyte) && CONTROL_KEYS.some(has);
  return isNamed || namesSeries(mapping) ? undefined : new RuleError('qc.import.columnsNeeded');
}

export const resultImporter = {
  for: RESULT,
  columns: {
    series: {required: false, neverBlank: true},
    value: {cell: resultCell, headings: ['Concentration', 'Conc', 'Result value', 'Measured value']},
    analyte: text('Analyte', 'Test', 'Test code', 'Test name', 'Assay', 'Parameter'),
    control: text(
      'Control',
      'Level',
      'QC level',
      'Control level',
      'Control name',
      'QC name',
      'Control ID',
      'Sample ID',
      'SID',
      'Sample',
      'Sample name',
      'Specimen ID',
      'Accession number',
      'Lab number',
      'Barcode',
      'ID',
    ),
    controlLot: text('Control lot', 'QC lot', 'Control lot number', 'QC lot number', 'Lot', 'Lot number'),
    sampleType: text('Sample type', 'Type', 'Sample kind'),
    unit: text('Unit'),
    device: {type: 'link', to: 'equipment', label: 'Instrument'},
  },
  wide: {
    across: 'analyte',
    cells: ['value'],
    split: (heading) => (REMARK_HEADING.test(heading) ? {name: ''} : undefined),
  },
  identity: ['series', 'occurredAt', 'value'],
  skipsRepeats: true,
  findTyped,
  moveTyped,
  keepTyped,
  prepare: prepareResults,
  remove: removeImported,
  mappingObstacle,
  // The instrument may have moved on to the other reagent lot.
  reconsider: (scope, {chosenLots, ...mapping}) => mapping,

  isJudged: true,
  complete: ({entries}, answers) =>
    new Map(
      entries
        .filter((entry) => isRejected(entry) && actionFor(entry, answers) !== entry.input.action)
        .map((entry) => [entry, {action: actionFor(entry, answers)}]),
    ),
};
