import audit from '../../../json/categories/audit.json';
import calibration from '../../../json/categories/calibration.json';
import competency from '../../../json/categories/competency.json';
import complaint from '../../../json/categories/complaint.json';
import criticalValue from '../../../json/categories/critical_value.json';
import controlledDocument from '../../../json/categories/document.json';
import environment from '../../../json/categories/environment.json';
import eqa from '../../../json/categories/eqa.json';
import equipmentEvent from '../../../json/categories/equipment_event.json';
import equipment from '../../../json/categories/equipment.json';
import incident from '../../../json/categories/incident.json';
import indicator from '../../../json/categories/indicator.json';
import infoSystem from '../../../json/categories/info_system.json';
import iqc from '../../../json/categories/iqc.json';
import maintenance from '../../../json/categories/maintenance.json';
import managementReview from '../../../json/categories/management_review.json';
import method from '../../../json/categories/method.json';
import nonconformity from '../../../json/categories/nonconformity.json';
import personnel from '../../../json/categories/personnel.json';
import reagent from '../../../json/categories/reagent.json';
import reportEvent from '../../../json/categories/report_event.json';
import risk from '../../../json/categories/risk.json';
import safety from '../../../json/categories/safety.json';
import sampleRetention from '../../../json/categories/sample_retention.json';
import specimenHandling from '../../../json/categories/specimen_handling.json';
import specimenNc from '../../../json/categories/specimen_nc.json';
import supplier from '../../../json/categories/supplier.json';
import tat from '../../../json/categories/tat.json';
import testMenu from '../../../json/categories/test_menu.json';
import training from '../../../json/categories/training.json';
import sharedColumns from '../../../json/columns.json';
import auditAnswer from '../../../json/supporting/audit_answer.json';
import checklist from '../../../json/supporting/checklist.json';
import clauseExclusion from '../../../json/supporting/clause_exclusion.json';
import cycle from '../../../json/supporting/cycle.json';
import deviceGroup from '../../../json/supporting/device_group.json';
import documentRead from '../../../json/supporting/document_read.json';
import documentReader from '../../../json/supporting/document_reader.json';
import documentReview from '../../../json/supporting/document_review.json';
import documentVersion from '../../../json/supporting/document_version.json';
import envLimit from '../../../json/supporting/env_limit.json';
import floorPlan from '../../../json/supporting/floor_plan.json';
import handover from '../../../json/supporting/handover.json';
import importBatch from '../../../json/supporting/import_batch.json';
import lateChange from '../../../json/supporting/late_change.json';
import paperReading from '../../../json/supporting/paper_reading.json';
import qcPanel from '../../../json/supporting/qc_panel.json';
import qcSeries from '../../../json/supporting/qc_series.json';
import section from '../../../json/supporting/section.json';
import workLog from '../../../json/supporting/work_log.json';
import {withStudies} from './StudyFields';

const withColumns = (field) =>
  field.columns
    ? {
        ...field,
        columns: field.columns.flatMap((column) => (typeof column === 'string' ? sharedColumns[column] : column)),
      }
    : field;

/** A table's column can be the name of a list in columns.json, which stands for those columns. */
const withSharedColumns = (definition) => ({
  ...definition,
  fieldTemplate: definition.fieldTemplate.map(withColumns),
  ...(definition.kinds && {kinds: definition.kinds.map(withSharedColumns)}),
});

// In the order of the Registration tiles.
export const categoryDefinitions = [
  testMenu,
  specimenNc,
  specimenHandling,
  method,
  iqc,
  eqa,
  criticalValue,
  reportEvent,
  tat,
  sampleRetention,
  personnel,
  training,
  competency,
  environment,
  safety,
  incident,
  equipment,
  calibration,
  maintenance,
  equipmentEvent,
  reagent,
  supplier,
  infoSystem,
  controlledDocument,
  indicator,
  nonconformity,
  complaint,
  risk,
  audit,
  managementReview,
]
  .map(withStudies)
  .map(withSharedColumns);

export const supportingDefinitions = [
  documentVersion,
  documentRead,
  documentReader,
  paperReading,
  documentReview,
  cycle,
  clauseExclusion,
  importBatch,
  lateChange,
  envLimit,
  floorPlan,
  qcSeries,
  qcPanel,
  checklist,
  auditAnswer,
  handover,
  workLog,
  section,
  deviceGroup,
].map(withSharedColumns);
