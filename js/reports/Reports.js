import {t} from '../locale/Locale';
import {RuleError} from '../utilities/Errors';
import {discard, inTurn} from '../utilities/Jobs';
import {outgoingPath, shareFile} from '../utilities/Sharing';
import {safeFileName} from '../utilities/Text';
import {auditSheet, writeAuditCsv} from './AuditLog';
import {writeListCsv} from './ListCsv';
import {planPack} from './pack/Plan';
import {writePack} from './pack/WritePack';
import {renderPage} from './page/Page';
import {sizeOfList} from './Paging';
import {deviceSheet} from './sheets/DeviceSheet';
import {internalAuditSheet} from './sheets/InternalAuditSheet';
import {listSheet} from './sheets/ListSheet';
import {matrixSheet, writeMatrixCsv} from './sheets/MatrixSheet';
import {monthEndSheet} from './sheets/MonthEndSheet';
import {monthSheet} from './sheets/MonthSheet';
import {qcSheet} from './sheets/QcSheet';
import {reviewSheet} from './sheets/ReviewSheet';
import {studySheet} from './sheets/StudySheet';
import {verticalAuditSheet} from './sheets/VerticalAuditSheet';

const SHEETS = {
  list: listSheet,
  internalAudit: internalAuditSheet,
  device: deviceSheet,
  matrix: matrixSheet,
  month: monthSheet,
  monthEnd: monthEndSheet,
  managementReview: reviewSheet,
  qc: qcSheet,
  study: studySheet,
  verticalAudit: verticalAuditSheet,
};

// A pack can be gigabytes, so each replaces the last.
const PACK_FOLDER = 'cache/pack';

/** `lab.reports`. What it makes is a `{path, mime}` in cache/, which `send` hands to the user. */
export function createReports(lab) {
  const {device} = lab;
  const dated = (title) => `${lab.store.getState().today} ${title}`;

  function requireOwnPhone() {
    if (lab.store.getState().session.inspecting) {
      throw new RuleError('reports.handedOver');
    }
  }

  // Reading as the inspector is what keeps deleted records and private detail out of every export.
  function source() {
    requireOwnPhone();
    return lab.inspector;
  }

  async function makeFile(path, mime, write) {
    try {
      return {...(await write()), path, mime, size: await device.files.size(path)};
    } catch (error) {
      await discard(device.files, path);
      throw error;
    }
  }

  /** Gives null when a print dialog took the page, which leaves nothing to send. */
  async function print(page) {
    const path = outgoingPath(device, dated(page.title), 'pdf');
    return (await device.printer.toPdf(renderPage(lab, page), path)) ? {path, mime: 'application/pdf'} : null;
  }

  const plan = async (choice) => source().read((scope) => planPack(scope, choice));

  return {
    sizeOfList: (filter) => sizeOfList(lab.inspector, filter),
    planPack: plan,

    csv({title, filter}, job) {
      const path = outgoingPath(device, dated(title), 'csv');
      return makeFile(path, 'text/csv', () => writeListCsv(source(), filter, path, job));
    },

    matrixCsv(view) {
      const path = outgoingPath(device, dated(t('people.matrix.title')), 'csv');
      return makeFile(path, 'text/csv', () => writeMatrixCsv(source(), view, path));
    },

    /** Prints one of the SHEETS. */
    pdf: async (sheet, params) => print(await SHEETS[sheet](source(), params)),

    /** The audit log as 'pdf' or 'csv'. The lab's own copy lists its deletions, and Inspection's does not. */
    async auditLog(format, filter, job) {
      requireOwnPhone();
      if (format === 'pdf') {
        return print(await auditSheet(lab, filter));
      }
      const path = outgoingPath(device, dated(t('settings.audit.title')), 'csv');
      return makeFile(path, 'text/csv', () => writeAuditCsv(lab, filter, path, job));
    },

    pack: (choice, job) =>
      inTurn(device, async () => {
        const path = `${PACK_FOLDER}/${safeFileName(dated(t('reports.pack.title')), 'zip')}`;
        await device.files.remove(PACK_FOLDER);
        return makeFile(path, 'application/zip', async () => writePack(source(), await plan(choice), path, job));
      }),

    /** `how` is 'share' or 'save'. Resolves to false when the user cancels. */
    send: ({path, mime}, how) => (how === 'share' ? shareFile(device, path, mime) : device.sharer.save(path, mime)),
  };
}
