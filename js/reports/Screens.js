import {MANAGEMENT_REVIEW} from '../managementReview/Inputs';
import {STUDY_TYPES} from '../studies/Studies';
import {
  AuditLogExport,
  DeviceExport,
  ListExport,
  MatrixExport,
  MonthEndExport,
  MonthExport,
  QcExport,
  ReviewExport,
  StudyExport,
  VerticalAuditExport,
} from './Exports';
import {exportButtonFor} from './ExportSheet';
import {PackCard, PackScreen} from './pack/PackScreen';

const StudyButton = exportButtonFor(StudyExport);

export const reportsScreens = {
  editors: {EvidencePack: PackScreen},
  parts: [
    {slot: 'list.actions', Part: exportButtonFor(ListExport)},
    {slot: 'auditLog.actions', Part: exportButtonFor(AuditLogExport)},
    {slot: 'chart.actions', for: 'qc', Part: exportButtonFor(QcExport)},
    {slot: 'chart.actions', for: 'environment', Part: exportButtonFor(MonthExport)},
    {slot: 'device.actions', Part: exportButtonFor(DeviceExport)},
    {
      slot: 'record.actions',
      for: STUDY_TYPES,
      Part: ({record}) => Boolean(record.values.figures) && <StudyButton record={record} />,
    },
    {slot: 'verticalAudit.actions', Part: exportButtonFor(VerticalAuditExport)},
    {slot: 'matrix.actions', Part: exportButtonFor(MatrixExport)},
    {slot: 'monthEnd.actions', Part: exportButtonFor(MonthEndExport)},
    {slot: 'record.actions', for: MANAGEMENT_REVIEW, Part: exportButtonFor(ReviewExport)},
    {slot: 'settings.assessment', Part: PackCard},
  ],
};
