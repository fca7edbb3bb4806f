import release from '../../package.json';
import {errorText, t} from '../locale/Locale';
import {logError, readErrorLog} from '../utilities/ErrorLog';
import {discard, inTurn, whileAwake} from '../utilities/Jobs';
import {shareText} from '../utilities/Sharing';
import {checkDatabase, checkRecords} from './checks/DatabaseCheck';
import {checkEncryption} from './checks/EncryptionCheck';
import {SCRATCH} from './checks/Expect';
import {checkFiles} from './checks/FilesCheck';
import {checkPdf} from './checks/PdfCheck';
import {checkReminder} from './checks/ReminderCheck';

// A check throws when it fails. When it could not be carried through, it gives the key of its doubt.
const CHECKS = {
  database: checkDatabase,
  records: checkRecords,
  files: checkFiles,
  encryption: checkEncryption,
  pdf: checkPdf,
  reminder: checkReminder,
};

export const checkIds = Object.keys(CHECKS);

export const VALIDATION = 'info_system.validation';

async function resultOf(lab, id) {
  try {
    const doubt = await CHECKS[id](lab);
    return doubt ? {id, outcome: 'unconfirmed', detail: t(`selfcheck.doubts.${doubt}`)} : {id, outcome: 'pass'};
  } catch (error) {
    await logError(lab.device, 'selfcheck', error);
    return {
      id,
      outcome: 'fail',
      detail: error.key ? errorText(error) : t('selfcheck.faults.other', {detail: error.message}),
    };
  }
}

/** The worst outcome among the results. */
export const outcomeOf = (results) =>
  ['fail', 'unconfirmed'].find((worst) => results.some(({outcome}) => outcome === worst)) ?? 'pass';

/** What a validation record of these results starts with. An unconfirmed outcome is left for the user to decide. */
export function validationOf(results) {
  const outcome = outcomeOf(results);
  const lines = results.map((result) =>
    t('selfcheck.noteLine', {
      title: t(`selfcheck.checks.${result.id}.title`),
      outcome: t(`selfcheck.outcomes.${result.outcome}`),
      detail: result.detail ?? '',
    }).trim(),
  );
  return {
    system: t('common.appName'),
    subject: 'new_system',
    casesChecked: String(results.filter((result) => result.outcome !== 'unconfirmed').length),
    ...(outcome !== 'unconfirmed' && {outcome}),
    note: [t('selfcheck.noteTitle', {version: release.version}), ...lines].join('\n'),
  };
}

async function runChecks(lab, onResults) {
  let results = [];
  for (const id of checkIds) {
    results = [...results, await resultOf(lab, id)];
    await discard(lab.device.files, SCRATCH);
    onResults?.(results);
  }
  return results;
}

const linesOf = ({at, during, what, calls, times}) => [
  `${at} ${during}: ${what} ×${times}`,
  ...calls.map((call) => `  ${call}`),
];

async function shareErrors({device, store}) {
  const name = t('selfcheck.errors.fileName', {day: store.getState().today});
  const lines = [
    t('selfcheck.noteTitle', {version: release.version}),
    ...(await readErrorLog(device)).flatMap(linesOf),
  ];
  return shareText(device, {name, extension: 'txt', mime: 'text/plain'}, lines.join('\n'));
}

/** `lab.selfcheck`. `run` gives `[{id, outcome, detail}]`, and tells `onResults` of those so far after each check. */
export const createSelfCheck = (lab) => ({
  run: (onResults) => inTurn(lab.device, () => whileAwake(lab.device, () => runChecks(lab, onResults))),
  errors: () => readErrorLog(lab.device),
  shareErrors: () => shareErrors(lab),
});
