import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {Card} from '../../controls/Card';
import {EmptyState} from '../../controls/EmptyState';
import {Facts} from '../../controls/Facts';
import {useFeedback} from '../../controls/Feedback';
import {Loading} from '../../controls/Loading';
import {OptionRow} from '../../controls/OptionRow';
import {Text} from '../../controls/Text';
import {AttachmentCard} from '../../form/AttachmentCard';
import {selectAttachments} from '../../records/attachments/AttachmentQueries';
import {useGo} from '../../shell/Go';
import {LabScreen} from '../../shell/LabScreen';
import {useLab, useLabState} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {factsOf} from '../VersionCards';
import {unreadInForce} from './Unread';

async function nextToRead(scope, operatorId, firstId, skipped) {
  const unread = (await unreadInForce(scope, operatorId)).map((version) => version.id);
  const left = unread.filter((id) => !skipped.includes(id));
  const id = left.includes(firstId) ? firstId : left[0];
  return {
    count: unread.length,
    version: id && (await scope.records.get(id)),
    files: id && (await selectAttachments(scope, id)),
  };
}

// The tick starts empty for each document and each reader, so a double tap never signs for the next one.
function Step({version, files, count, onSkip}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const [isTicked, setTicked] = useState(false);
  const {reference, title, document} = version.values;
  const sign = () => attempt(() => lab.documents.acknowledge(document));
  return (
    <LabScreen
      title={t('documents.reading.toRead')}
      subtitle={t('documents.walk.left', {total: count})}
      footer={
        <>
          <Button kind="outlined" label={t('documents.walk.skip')} onPress={onSkip} />
          <Button label={t('documents.walk.signAndNext')} disabled={!isTicked} onPress={sign} />
        </>
      }>
      <Card>
        <Text role="heading" aria-level={2} variant="heading">
          {reference}
        </Text>
        <Text>{title}</Text>
        <Facts rows={factsOf(version, 'publishedOn', 'changeNote', 'paperCopies')} />
      </Card>
      {files.map((file) => (
        <AttachmentCard key={file.id} attachment={file} />
      ))}
      {files.length === 0 && <Banner message={t('documents.walk.noFile')} />}
      <Card tone={isTicked ? 'done' : 'todo'}>
        <OptionRow
          role="checkbox"
          label={t('documents.actions.acknowledge.statement', {reference})}
          checked={isTicked}
          onPress={() => setTicked(!isTicked)}
        />
      </Card>
    </LabScreen>
  );
}

/** Route `ReadingWalk`: the current operator's unread documents one by one, starting with the version `{id}`. */
export function WalkScreen({route}) {
  const {t} = useTranslation();
  const go = useGo();
  const operatorId = useLabState((state) => state.operator.id);
  const [skippedBy, setSkippedBy] = useState({});
  const skipped = skippedBy[operatorId] ?? [];
  const next = useLabQuery(
    (lab) => lab.read((scope) => nextToRead(scope, operatorId, route.params.id, skipped)),
    [operatorId, skipped],
  );
  if (next?.version) {
    const skip = () => setSkippedBy({[operatorId]: [...skipped, next.version.id]});
    return <Step key={operatorId + next.version.id} {...next} onSkip={skip} />;
  }
  return (
    <LabScreen
      title={t('documents.reading.toRead')}
      footer={next && <Button label={t('common.done')} onPress={go.back} />}>
      {!next && <Loading />}
      {next?.count === 0 && <EmptyState icon="book-check-outline" title={t('documents.reading.none')} />}
      {next?.count > 0 && (
        <EmptyState
          icon="book-clock-outline"
          title={t('documents.walk.skipped', {count: next.count})}
          action={{label: t('documents.walk.again'), onPress: () => setSkippedBy({})}}
        />
      )}
    </LabScreen>
  );
}
