import {isOwnExport} from '../import/OwnExport';
import {answerOf, problem, readYesNo} from '../import/reader/ValueCells';

const IN_USE =
  /^(in (use|service|operation)|active|operational|working|functional|available|current|calibrated|good|ok|y|yes|true)$/;

function readStatus(text, column, table) {
  if (IN_USE.test(answerOf(text))) {
    return {};
  }
  return isOwnExport({table}) ? {value: text} : problem('notInUse');
}

const devices = {
  for: 'equipment',
  columns: {
    lastCalibDate: {label: 'Last calibration'},
    lastMaintDate: {label: 'Last maintenance'},

    // "S/N" may only count the rows.
    serial: {suits: (heading, cells) => cells.length < 2 || cells.some((cell, row) => Number(cell) !== row + 1)},

    // Leaving service is a signed event, which an import cannot make up. Another lab's events have an export of their
    // own, so its idle devices come in, take their history, and are not fit until those events follow.
    status: {
      label: 'Status',
      headings: [
        'State',
        'Equipment status',
        'Equipment state',
        'Current status',
        'Current state',
        'Operational status',
        'Operational state',
        'In use',
        'In service',
        'Active',
      ],
      cell: {read: readStatus},
    },
  },
  inputOf: ({status, ...input}) => (status ? {...input, arrivedIdle: true} : input),
};

const OUTCOMES = {
  done: /^(done|completed?|ok|okay|pass|passed|y|yes|true|satisfactory)$/,
  partly_done: /^(partial|(partly|partially)( done| completed?)?|incomplete)$/,
  problem_found: /^((problem|fault)( found)?|faulty|fail|failed)$/,
};

function readOutcome(text) {
  const words = answerOf(text);
  const value = Object.keys(OUTCOMES).find((outcome) => OUTCOMES[outcome].test(words));
  return value ? {value} : problem('notAnOutcome');
}

const isAnswer = (text) => !readOutcome(text).problem || !readYesNo(text).problem;

const maintenance = {
  for: 'maintenance.performed',
  columns: {
    device: {label: 'Asset number'},
    outcome: {
      required: false,
      neverBlank: true,
      cell: {read: readOutcome},
      // "Done" may say when or by whom.
      suits: (heading, cells) => !/^(done|performed|complet\w+)( on| at)?$/i.test(heading) || cells.some(isAnswer),
    },
  },
  inputOf: (input) => ({outcome: 'done', ...input}),
};

export const equipmentImporters = [devices, maintenance];
