import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Choices} from '../controls/Choices';
import {Field} from '../controls/Field';
import {formatDay, formatMonth, formatPeriod} from '../locale/Formats';
import {typeOf} from '../records/definitions/Definitions';
import {nameOf} from '../records/definitions/Describe';
import {armsOf} from '../records/reading/RecordQueries';
import {useLab} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {narrowingOfLog} from './AuditLog';
import {ExportSheet} from './ExportSheet';
import {MOST_PDF_ROWS} from './Paging';
import {PeriodField} from './PeriodField';
import {historyFilter} from './sheets/DeviceSheet';
import {reviewPaperOf} from './sheets/ReviewSheet';

const ICONS = {pdf: 'file-pdf-box', csv: 'file-table-outline'};

function FormatField({value, onChange}) {
  const {t} = useTranslation();
  const formats = Object.keys(ICONS).map((format) => ({value: format, label: t(`reports.formats.${format}`)}));
  return (
    <Field label={t('reports.format')}>
      <Choices label={t('reports.format')} options={formats} value={value} onChange={onChange} />
    </Field>
  );
}

export function AuditLogExport({filter, onClose}) {
  const {t} = useTranslation();
  const lab = useLab();
  const [period, setPeriod] = useState(filter.period);
  const [format, setFormat] = useState('csv');
  return (
    <ExportSheet
      icon={ICONS[format]}
      title={t('settings.audit.title')}
      subtitle={narrowingOfLog(lab, filter) || t('settings.audit.hint')}
      make={(reports, job) => reports.auditLog(format, {...filter, period}, job)}
      onClose={onClose}>
      <PeriodField value={period} onChange={setPeriod} />
      <FormatField value={format} onChange={setFormat} />
    </ExportSheet>
  );
}

export function ListExport({title, filter: shown, onClose}) {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(shown.period ?? {});
  const [format, setFormat] = useState('pdf');
  const list = {title, filter: {...shown, period}};
  const count = useSteadyLabQuery((lab) => lab.reports.sizeOfList(list.filter), [list.filter]);
  const isLong = count > MOST_PDF_ROWS;
  const size = isLong && shown.query?.trim() ? 'reports.list.moreThan' : 'common.records';
  const refusal = count === 0 ? 'empty' : isLong && format === 'pdf' && 'tooLong';
  return (
    <ExportSheet
      icon={ICONS[format]}
      title={title}
      subtitle={count === undefined ? t('controls.loading') : t(size, {count, most: MOST_PDF_ROWS})}
      refusal={refusal && t(`reports.list.${refusal}`, {most: MOST_PDF_ROWS})}
      make={(reports, job) => (format === 'pdf' ? reports.pdf('list', list) : reports.csv(list, job))}
      onClose={onClose}>
      <PeriodField value={period} onChange={setPeriod} />
      <FormatField value={format} onChange={setFormat} />
      {armsOf(shown).some((arm) => typeOf(arm.type).private) && <Banner message={t('reports.list.private')} />}
    </ExportSheet>
  );
}

export function DeviceExport({record, onClose}) {
  const {t} = useTranslation();
  const [period, setPeriod] = useState({});
  const count = useSteadyLabQuery((lab) => lab.reports.sizeOfList(historyFilter(record.id, period)), [period]);
  return (
    <ExportSheet
      title={t('reports.device.title', {name: nameOf(record)})}
      subtitle={t('reports.device.hint')}
      refusal={count > MOST_PDF_ROWS && t('reports.tooLongForPdf', {most: MOST_PDF_ROWS})}
      make={(reports) => reports.pdf('device', {deviceId: record.id, period})}
      onClose={onClose}>
      <PeriodField value={period} onChange={setPeriod} />
    </ExportSheet>
  );
}

export function QcExport({seriesId, period, allLevels, onClose}) {
  const {t} = useTranslation();
  const make = (reports) => reports.pdf('qc', {seriesId, period, allLevels});
  return <ExportSheet title={t('reports.qc.offer')} subtitle={formatPeriod(period)} make={make} onClose={onClose} />;
}

export function MonthExport({limitId, month, onClose}) {
  const {t} = useTranslation();
  const make = (reports) => reports.pdf('month', {limitId, month});
  return <ExportSheet title={t('reports.month.offer')} subtitle={formatMonth(month)} make={make} onClose={onClose} />;
}

export function VerticalAuditExport({testId, day, onClose}) {
  const {t} = useTranslation();
  const make = (reports) => reports.pdf('verticalAudit', {testId, day});
  return (
    <ExportSheet title={t('reports.verticalAudit.offer')} subtitle={formatDay(day)} make={make} onClose={onClose} />
  );
}

export function MatrixExport({view, onClose}) {
  const {t} = useTranslation();
  const [format, setFormat] = useState('pdf');
  return (
    <ExportSheet
      icon={ICONS[format]}
      title={t('people.matrix.title')}
      subtitle={t('reports.matrix.hint')}
      make={(reports) => (format === 'pdf' ? reports.pdf('matrix', view) : reports.matrixCsv(view))}
      onClose={onClose}>
      <FormatField value={format} onChange={setFormat} />
    </ExportSheet>
  );
}

export function StudyExport({record, onClose}) {
  const {t} = useTranslation();
  const make = (reports) => reports.pdf('study', {id: record.id});
  return <ExportSheet title={t('studies.report.offer')} subtitle={nameOf(record)} make={make} onClose={onClose} />;
}

export function MonthEndExport({onClose, ...wanted}) {
  const {t} = useTranslation();
  const make = (reports) => reports.pdf('monthEnd', wanted);
  const title = t(wanted.log ? 'monthEnd.offerOne' : 'monthEnd.offer');
  return <ExportSheet title={title} subtitle={formatMonth(wanted.month)} make={make} onClose={onClose} />;
}

export function ReviewExport({record, onClose}) {
  const {t} = useTranslation();
  const make = (reports) => reports.pdf('managementReview', {id: record.id});
  return (
    <ExportSheet
      title={t(`managementReview.${reviewPaperOf(record)}`)}
      subtitle={formatDay(record.day)}
      make={make}
      onClose={onClose}
    />
  );
}
