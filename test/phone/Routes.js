import {eqaOverview} from '../../js/indicators/EqaRounds';
import {sheetKeyOf} from '../../js/monthEnd/Wording';
import {typesOf} from '../../js/records/definitions/Definitions';
import {chipOf} from '../../js/records/definitions/Describe';
import {screens} from '../../js/Screens';
import {distinct, groupBy} from '../../js/utilities/Lists';
import {joinParts} from '../../js/utilities/Text';

/** What each route is opened with in the demo lab. A new route needs a line here. */
export async function paramsByRoute(lab) {
  const latest = async (of, where) => (await lab.records.find({of, where, limit: 1}))[0];
  const idOf = async (of, where) => (await latest(of, where)).id;
  const {operator} = lab.store.getState();
  const [[series]] = await lab.qc.runs();
  const instrument = {deviceId: series.values.device};
  const [documentId, panelId] = [await idOf('document'), await idOf('qc_panel')];
  const nonconformity = await latest('nonconformity');
  const drills = await lab.records.find({of: 'risk.continuity'});
  const attachments = (await Promise.all(drills.map(({id}) => lab.attachments.of(id)))).flat();
  return {
    AuditCoverage: {},
    AuditLog: {},
    Backup: {},
    Breakdown: {of: 'nonconformity'},
    CheckBackup: {},
    ChecklistHistory: {id: panelId},
    Clause: {id: '6.4'},
    CloseNonconformity: {id: nonconformity.id, number: nonconformity.values.number, missing: ['correctiveAction']},
    CorrectiveAction: {id: nonconformity.id},
    Cycle: {type: 'info_system.backup'},
    Cycles: {},
    Department: {},
    DepartmentMap: {},
    Document: {id: documentId},
    DocumentFiles: {},
    DocumentReaders: {id: documentId},
    DraftUncertainty: {},
    DueList: {list: 'upcoming'},
    EnvironmentChart: {limitId: await idOf('env_limit')},
    Eqa: {},
    EqaAnalyte: {analyte: (await lab.read(eqaOverview)).analytes[0].key},
    EqaStep: {id: await idOf('eqa.round', {outcome: 'pending'}), step: 'report'},
    Equipment: {id: instrument.deviceId},
    EvidencePack: {},
    FollowUp: {type: 'audit.internal', id: await idOf('audit.internal')},
    Gaps: {},
    Import: {},
    Indicators: {},
    LotStep: {id: await idOf('reagent.lot'), step: 'accept'},
    ManyAtOnce: {},
    MonthEnd: {},
    MonthSheet: {sheets: (await lab.monthEnd.sheets('2026-12-01')).map(sheetKeyOf)},
    Operator: {id: operator.id},
    Operators: {},
    PanelRun: {panelId},
    PaperReading: {documentId},
    People: {},
    Person: {id: operator.id},
    Picture: {attachment: attachments.find(({mime}) => mime === 'image/png')},
    Pin: {},
    PoctReadiness: {},
    QcChart: {seriesId: series.id},
    QcLots: instrument,
    QcOrder: instrument,
    QcOverview: instrument,
    QcRun: {seriesIds: [series.id]},
    ReadingWalk: {id: await idOf('document_version')},
    Record: {id: nonconformity.id},
    RecordForm: {type: 'equipment'},
    Records: {category: 'equipment'},
    Restore: {},
    ReviewComment: {id: await idOf('management_review.review'), topic: 'earlierActionsAndChanges'},
    Round: {},
    RoundOrder: {},
    SelfCheck: {},
    StaffMatrix: {},
    UnreadDocuments: {},
    VerticalAudit: {},
  };
}

/** `[[kind, id]]`: a record in each state of each type that has a part at the top of its page. */
export async function recordsWithTops(lab) {
  const of = screens.parts.flatMap((part) => (part.slot === 'record.top' ? part.for : []));
  const records = await lab.records.find({of: distinct(typesOf(of).map(({id}) => id))});
  const kindOf = (record) => joinParts(record.type, chipOf(record)?.label, record.values.figures && 'worked out');
  return [...groupBy(records, kindOf)].map(([kind, [latest]]) => [kind, latest.id]);
}
