import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AidNote} from '../../controls/AidNote';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {Card} from '../../controls/Card';
import {useFeedback} from '../../controls/Feedback';
import {Loading} from '../../controls/Loading';
import {OptionField} from '../../controls/OptionField';
import {Text} from '../../controls/Text';
import {TextField} from '../../controls/TextField';
import {RecordCard} from '../../form/RecordCard';
import {formatMonth} from '../../locale/Formats';
import {nameOf, nounOf, textOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {LabScreen} from '../../shell/LabScreen';
import {useLeaveGuard} from '../../shell/LeaveGuard';
import {Slot} from '../../shell/Parts';
import {useLab, useLabState} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {joinParts, shorten} from '../../utilities/Text';
import {sheetKindsOf} from '../Kinds';
import {hasExceptions} from '../Sheets';
import {describeException, sheetLogOf, sheetNameOf, sheetSignatureOf} from '../Wording';
import {ExceptionBoard, SheetPicture, SheetTable} from './SheetView';

function raisedBy(sheet) {
  const found = sheet.contents.exceptions.map(describeException).map(({title, detail}) => joinParts(title, detail));
  const heading = joinParts(sheetNameOf(sheet), sheetLogOf(sheet), formatMonth(sheet.month));
  return {source: sheet.kind.source, description: shorten([heading, ...found].join('\n'), 1000)};
}

/** A comment, or a nonconformity that is raised here or was since the month began. */
function Answer({sheet, answer, error, onChange}) {
  const {t} = useTranslation();
  const go = useGo();
  const raised =
    useLabQuery((lab) => lab.records.find({of: 'nonconformity', period: {from: sheet.month}, withoutLinks: true})) ??
    [];
  const link = (nonconformity) => onChange({nonconformity});

  return (
    <>
      <TextField
        multiline
        label={t('monthEnd.comment')}
        help={t('monthEnd.commentHelp')}
        error={error}
        value={answer.comment ?? ''}
        onChangeText={(comment) => onChange({comment})}
      />
      {raised.length > 0 && (
        <OptionField
          label={t('monthEnd.nonconformity')}
          options={raised.map((record) => ({
            value: record.id,
            label: nameOf(record),
            detail: shorten(record.values.description, 80),
          }))}
          value={answer.nonconformity}
          onChange={link}
          onClear={() => link(undefined)}
        />
      )}
      {!answer.nonconformity && (
        <Button
          kind="text"
          icon="clipboard-alert-outline"
          label={t('nonconformities.raise')}
          onPress={() => go.add('nonconformity', raisedBy(sheet), ({id}) => link(id))}
        />
      )}
    </>
  );
}

function SheetPage({sheet, place, onNext}) {
  const {t} = useTranslation();
  const {monthEnd, readOnly} = useLab();
  const {attempt, toast} = useFeedback();
  const {name} = useLabState((state) => state.operator);
  const {record, review, isSigned} = sheet;
  const [typed, setTyped] = useState();
  const [isRefused, setRefused] = useState(false);
  const leave = useLeaveGuard(Boolean(typed) && !isSigned);
  const answer = {comment: record?.values.comment, nonconformity: record?.values.nonconformity, ...typed};
  const isUnanswered = hasExceptions(sheet) && !answer.comment?.trim() && !answer.nonconformity;
  const refusal = isRefused && isUnanswered ? t('monthEnd.problems.unanswered') : undefined;
  const canSign = !readOnly && !isSigned;

  async function sign() {
    setRefused(isUnanswered);
    if (!isUnanswered && (await attempt(() => monthEnd.sign([sheet], answer)))) {
      toast(t('monthEnd.signed', {count: 1}));
      (onNext ?? leave)();
    }
  }

  return (
    <LabScreen
      noTyping={readOnly}
      title={sheetNameOf(sheet)}
      subtitle={joinParts(sheetLogOf(sheet), formatMonth(sheet.month), place)}
      actions={<Slot name="monthEnd.actions" month={sheet.month} log={sheet.kind.log} thingId={sheet.thing?.id} />}
      top={refusal && <Banner tone="problem" message={refusal} />}
      footer={canSign && <Button label={t(onNext ? 'monthEnd.signAndNext' : 'signOffs.sign')} onPress={sign} />}>
      {(record ?? review) && (
        <RecordCard
          record={record ?? review}
          title={sheetSignatureOf(sheet) || nounOf(record)}
          subtitle={joinParts(record?.values.comment, record && textOf(record, 'nonconformity'))}
        />
      )}
      {record && !isSigned && <Banner tone="warning" message={t('monthEnd.asItStands')} />}
      <ExceptionBoard exceptions={sheet.contents.exceptions} />
      {canSign && hasExceptions(sheet) && (
        <Answer
          sheet={sheet}
          answer={answer}
          error={refusal}
          onChange={(change) => setTyped((before) => ({...before, ...change}))}
        />
      )}
      <Card>
        <SheetPicture sheet={sheet} />
      </Card>
      <SheetTable sheet={sheet} />
      {canSign && (
        <Text variant="caption" muted>
          {t('monthEnd.notice', {name})}
        </Text>
      )}
      <AidNote />
    </LabScreen>
  );
}

async function loadSheet(lab, wanted, id) {
  const {month, log, thing: about} = wanted ? {} : (await lab.records.get(id)).values;
  return lab.monthEnd.sheet(wanted ?? {month, log, about});
}

/** Route `MonthSheet`: `{sheets}`, each a `{month, log, about}`, or the `id` of a sign-off. Signing one opens the next. */
export function SheetScreen({route}) {
  const {sheets = [], id} = route.params;
  const {t} = useTranslation();
  const [index, setIndex] = useState(0);
  const sheet = useLabQuery(loadSheet, [sheets[index], id]);

  return sheet ? (
    <SheetPage
      key={index}
      sheet={sheet}
      place={sheets.length > 1 && t('monthEnd.place', {number: index + 1, total: sheets.length})}
      onNext={index + 1 < sheets.length ? () => setIndex(index + 1) : undefined}
    />
  ) : (
    <LabScreen title={t('monthEnd.title')}>
      <Loading />
    </LabScreen>
  );
}

SheetScreen.readAhead = ({read}, {sheets, id}) => read(loadSheet, [sheets?.[0], id]);

const readKinds = (lab) => lab.read(sheetKindsOf);

/** On a sign-off's own page: the sheet as it was signed. */
export function SignedSheet({record}) {
  const {log, month, contents} = record.values;
  const kind = useLabQuery(readKinds)?.find((one) => one.log === log);
  const sheet = {kind, month, contents, thing: record.links.thing};
  return (
    kind && (
      <>
        <ExceptionBoard exceptions={contents.exceptions} />
        <Card>
          <SheetPicture sheet={sheet} />
        </Card>
        <SheetTable sheet={sheet} />
      </>
    )
  );
}

SignedSheet.readAhead = ({read}) => read(readKinds);
