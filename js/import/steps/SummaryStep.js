import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {translateDefinition} from '../../locale/Locale';
import {categoryOf, typeOf} from '../../records/definitions/Definitions';
import {LabScreen} from '../../shell/LabScreen';
import {LinkCard} from '../../shell/LinkCard';
import {Slot} from '../../shell/Parts';
import {useLab} from '../../store/LabContext';
import {importTitleOf} from '../Importers';
import {mappingOfRow} from '../Kinds';
import {RowBoard} from './RowBoard';
import {Totals} from './Totals';
import {useUndo} from './Undo';

export function SummaryStep({fileName, preview, batch, next, onDone}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const undo = useUndo();
  const {mapping, parts, rows, rejected, entries} = preview;
  const {format} = mapping;
  const {id: category, icon, title} = categoryOf(format.id);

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
          {next ? (
            <Button
              label={t('import.summary.next', {type: importTitleOf(typeOf(next))})}
              onPress={() => onDone(next)}
            />
          ) : (
            <Button label={t('common.done')} onPress={() => onDone()} />
          )}
        </>
      }>
      <Totals
        totals={[
          {label: t('import.summary.added'), count: rows.length - rejected.length, tone: 'done'},
          {
            label: t([`import.types.${format.id}.rejected`, 'import.summary.rejected']),
            count: rejected.length,
            tone: 'problem',
          },
        ]}
      />
      <LinkCard
        icon={icon}
        title={translateDefinition(title)}
        subtitle={t('import.summary.records', {count: entries.length})}
        to="Records"
        params={{category}}
      />
      {parts.map((part) => (
        <Slot key={part.mapping.format.id} name="import.summary" about={part.mapping.format.id} preview={part} />
      ))}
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
          <RowBoard
            title={t('import.summary.rejected')}
            mappingOf={(row) => mappingOfRow(preview, row)}
            rows={rejected}
          />
        </>
      )}
    </LabScreen>
  );
}
