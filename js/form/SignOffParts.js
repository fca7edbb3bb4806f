import {useContext} from 'react';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {LongBoard} from '../controls/LongBoard';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {textOf} from '../records/definitions/Describe';
import {isSignedOff, isWithdrawn, signerKeyOf, signOffOf} from '../records/definitions/SignOff';
import {useGo} from '../shell/Go';
import {mapProps, ScreensContext} from '../shell/Parts';
import {useLab, useLabState} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';
import {AttachmentsInput} from './AttachmentsInput';
import {LogCard} from './RecordHistory';
import {RecordStepScreen} from './RecordStepScreen';

const openFieldsOf = (record) => signOffOf(record).open.filter((key) => typeOf(record.type).fieldsByKey[key]);

const drawChange = (entry) => <LogCard key={entry.seq} entry={entry} />;

const readChanges = (lab, id) => lab.signOffs.changes(id);

function ChangesBoard({record}) {
  const {count, hidden, entries} = useLabQuery(readChanges, [record.id]) ?? {};
  const sentences = [
    t('signOffs.changed.count', {count}),
    hidden > 0 && t('signOffs.changed.deleted', {count: hidden}),
  ];
  return (
    count > 0 && (
      <>
        <Banner tone="warning" title={t('signOffs.changed.title')} message={sentences.filter(Boolean).join(' ')} />
        {entries.length > 0 && <LongBoard title={t('signOffs.changed.latest')} items={entries} drawItem={drawChange} />}
      </>
    )
  );
}

ChangesBoard.readAhead = ({read}, {record}) => read(readChanges, [record.id]);

const Changes = mapProps(ChangesBoard, ({record}) => record.values.changedOn && {record});

/** Above a form whose saving will sign it off. */
export function SigningNotice({record}) {
  return <Banner message={t('signOffs.notice', {name: record.links[signerKeyOf(record)]?.name})} />;
}

/** A record's signature, its latest withdrawal and what has changed under it. */
export function SignOffNotices({record}) {
  const {withdrawnAt, withdrawalReason} = record.values;
  const name = textOf(record, signerKeyOf(record));
  return (
    <>
      {isSignedOff(record) && (
        <Banner
          title={t(name ? 'signOffs.signedBy' : 'signOffs.signed', {name})}
          message={textOf(record, 'signedAt')}
        />
      )}
      {withdrawnAt && (
        <Banner
          tone={isWithdrawn(record) ? 'warning' : 'neutral'}
          title={t(`signOffs.withdraw.${isWithdrawn(record) ? 'by' : 'earlier'}`, {
            name: textOf(record, 'withdrawnBy'),
          })}
          message={joinParts(textOf(record, 'withdrawnAt'), withdrawalReason)}
        />
      )}
      <Changes record={record} />
    </>
  );
}

SignOffNotices.readAhead = Changes.readAhead;

/** Adds files to a signed record whose attachments stay open. */
export function LaterAttachments({record}) {
  const {attachments, records} = useLab();
  const {attempt} = useFeedback();
  const add = (files) =>
    attempt(async () => records.update(record.id, {attachments: [...(await attachments.of(record.id)), ...files]}));
  const isOpen = isSignedOff(record) && signOffOf(record).open.includes('attachments');
  return isOpen && <AttachmentsInput attachments={[]} onChange={add} />;
}

/** The footer of a record that is, or once was, signed off. */
export function SignOffButtons({record}) {
  const {signOffs} = useLab();
  const go = useGo();
  const {name} = useLabState((state) => state.operator);
  const {ask, attempt, confirm, toast} = useFeedback();
  const ownScreen = useContext(ScreensContext).signs[record.type];
  const isDue = isWithdrawn(record) || Boolean(record.values.changedOn);

  async function withdraw() {
    const reason = await ask({
      title: t('signOffs.withdraw.title'),
      message: t('signOffs.withdraw.message'),
      label: t('form.remove.reason'),
      confirmLabel: t('signOffs.withdraw.action'),
      danger: true,
      onSubmit: (text) => signOffs.withdraw(record.id, text),
    });
    if (reason) {
      toast(t('signOffs.withdraw.done'));
    }
  }

  async function sign() {
    const question = {
      title: t('signOffs.question'),
      message: t('signOffs.explanation', {name}),
      confirmLabel: t('signOffs.sign'),
    };
    if ((await confirm(question)) && (await attempt(() => signOffs.sign(record.id)))) {
      toast(t('signOffs.signed'));
    }
  }

  return (
    <>
      {isSignedOff(record) && (
        <Button kind="outlined" danger label={t('signOffs.withdraw.action')} onPress={withdraw} />
      )}
      {!ownScreen && (!isSignedOff(record) || openFieldsOf(record).length > 0) && (
        <Button
          kind={isDue ? 'outlined' : undefined}
          label={t(isSignedOff(record) ? 'signOffs.followUp' : 'common.edit')}
          onPress={() => go.edit(record)}
        />
      )}
      {isDue && (
        <Button label={t('signOffs.signAgain')} onPress={ownScreen ? () => go.to(ownScreen, {id: record.id}) : sign} />
      )}
    </>
  );
}

/** Route `FollowUp`: `{id, type}`. Edits the fields that stay open after signing. */
export function FollowUpScreen({route: {params}}) {
  const step = {keys: openFieldsOf(params), valuesOn: () => ({})};
  return <RecordStepScreen id={params.id} step={step} titleOf={() => t('signOffs.followUp')} />;
}
