import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {translateDefinition} from '../../locale/Locale';
import {categoryOf} from '../../records/definitions/Definitions';
import {LabScreen} from '../../shell/LabScreen';
import {LinkCard} from '../../shell/LinkCard';
import {useLab} from '../../store/LabContext';
import {RowBoard} from './RowBoard';
import {Totals} from './Totals';
import {useUndo} from './Undo';

export function SummaryStep({fileName, preview, batch, onDone}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const undo = useUndo();
  const {mapping, rows, rejected, entries} = preview;
  const {icon, title} = categoryOf(mapping.type);
  return (
    <LabScreen
      title={t('import.summary.title')}
      subtitle={fileName}
      footer={
        <>
          <Button
            kind="outlined"
            label={t('import.undo.action')}
            onPress={async () => (await undo(batch)) && onDone()}
          />
          <Button label={t('common.done')} onPress={onDone} />
        </>
      }>
      <Totals
        totals={[
          {label: t('import.summary.added'), count: rows.length - rejected.length, tone: 'done'},
          {label: t('import.summary.rejected'), count: rejected.length, tone: 'problem'},
        ]}
      />
      <LinkCard
        icon={icon}
        title={translateDefinition(title)}
        subtitle={t('import.summary.records', {count: entries.length})}
        to="Records"
        params={{category: mapping.type}}
      />
      {rejected.length > 0 && (
        <>
          <Banner
            message={t('import.summary.mend')}
            action={{
              icon: 'export-variant',
              label: t('import.summary.share'),
              onPress: () => attempt(() => lab.imports.shareRejected(preview, fileName)),
            }}
          />
          <RowBoard title={t('import.summary.rejected')} type={mapping.type} rows={rejected} />
        </>
      )}
    </LabScreen>
  );
}
