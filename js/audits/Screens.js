import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {nameOf} from '../records/definitions/Describe';
import {isSignedOff} from '../records/definitions/SignOff';
import {ExportSheet} from '../reports/ExportSheet';
import {LinkCard} from '../shell/LinkCard';
import {useInspecting} from '../store/LabContext';
import {CoverageScreen} from './CoverageScreen';
import {QuestionPart} from './EvidenceParts';
import {ANSWER, AUDIT} from './Questions';
import {QuestionsBoard} from './QuestionsBoard';

function CoverageLink() {
  const {t} = useTranslation();
  return (
    <LinkCard icon="radar" title={t('audits.coverage.title')} subtitle={t('audits.coverage.hint')} to="AuditCoverage" />
  );
}

function ReportCard({record}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t('audits.report.offer');
  const make = (reports) => reports.pdf('internalAudit', {auditId: record.id});
  return (
    !useInspecting() &&
    isSignedOff(record) && (
      <>
        <ItemCard
          chevron
          icon="file-pdf-box"
          title={title}
          subtitle={t('audits.report.hint')}
          onPress={() => setOpen(true)}
        />
        {isOpen && <ExportSheet title={title} subtitle={nameOf(record)} make={make} onClose={() => setOpen(false)} />}
      </>
    )
  );
}

export const auditsScreens = {
  views: {AuditCoverage: CoverageScreen},
  parts: [
    {slot: 'record.top', for: AUDIT, Part: ReportCard},
    {slot: 'record.top', for: AUDIT, Part: QuestionsBoard},
    {slot: 'form.question', for: ANSWER, Part: QuestionPart},
    {slot: 'list', for: 'audit', Part: CoverageLink},
    {slot: 'clause', for: ['8.8', '8.8.3'], Part: CoverageLink},
  ],
};
