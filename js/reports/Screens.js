import {
  AuditLogExport,
  DeviceExport,
  ListExport,
  MatrixExport,
  MonthExport,
  QcExport,
  VerticalAuditExport,
} from './Exports';
import {exportButtonFor} from './ExportSheet';
import {PackCard, PackScreen} from './pack/PackScreen';

export const reportsScreens = {
  editors: {EvidencePack: PackScreen},
  parts: [
    {slot: 'list.actions', Part: exportButtonFor(ListExport)},
    {slot: 'auditLog.actions', Part: exportButtonFor(AuditLogExport)},
    {slot: 'chart.actions', for: 'qc', Part: exportButtonFor(QcExport)},
    {slot: 'chart.actions', for: 'environment', Part: exportButtonFor(MonthExport)},
    {slot: 'device.actions', Part: exportButtonFor(DeviceExport)},
    {slot: 'verticalAudit.actions', Part: exportButtonFor(VerticalAuditExport)},
    {slot: 'matrix.actions', Part: exportButtonFor(MatrixExport)},
    {slot: 'settings.assessment', Part: PackCard},
  ],
};
