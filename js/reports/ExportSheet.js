import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {ItemCard} from '../controls/ItemCard';
import {Progress} from '../controls/Progress';
import {Sheet} from '../controls/Sheet';
import {Text} from '../controls/Text';
import {errorText} from '../locale/Locale';
import {useJob} from '../shell/JobState';
import {LabContext, useInspecting, useLab} from '../store/LabContext';
import {SendButtons} from './SendButtons';

/** Makes a header's button that opens `Export`. An inspector who holds the phone is offered none. */
export const exportButtonFor = (Export) =>
  function ExportButton(props) {
    const {t} = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const isHandedOver = useInspecting();
    return isHandedOver ? null : (
      <>
        <IconButton icon="export-variant" label={t('reports.export')} onPress={() => setOpen(true)} />
        {isOpen && <Export {...props} onClose={() => setOpen(false)} />}
      </>
    );
  };

/** Offers to save or share the file that `make(reports, job)` gives. A `refusal` says why it cannot be made as chosen. */
export function ExportSheet({icon = 'file-pdf-box', title, subtitle, refusal, make, onClose, children}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {progress, error, run, cancel} = useJob();
  const notice = refusal || (error && errorText(error));

  async function send(how) {
    const isDone = await run(async (job) => {
      const file = await make(lab.reports, job);
      return !job.signal.aborted && (file ? lab.reports.send(file, how) : onClose());
    });
    if (isDone) {
      onClose();
    }
    return isDone;
  }

  return (
    <Sheet
      visible
      title={t('reports.export')}
      onClose={onClose}
      top={notice && <Banner tone={refusal ? 'warning' : 'problem'} message={notice} />}
      footer={
        progress ? (
          <Button kind="outlined" label={t('common.cancel')} onPress={cancel} />
        ) : (
          <SendButtons disabled={Boolean(refusal)} onSend={send} />
        )
      }>
      <ItemCard icon={icon} title={title} subtitle={subtitle} />
      {progress && <Progress fraction={progress.fraction} />}
      <LabContext value={lab}>{children}</LabContext>
      <Text variant="caption" muted>
        {t('reports.notEncrypted')}
      </Text>
    </Sheet>
  );
}
