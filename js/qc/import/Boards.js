import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {Dropdown} from '../../controls/Dropdown';
import {useFeedback} from '../../controls/Feedback';
import {ItemCard} from '../../controls/ItemCard';
import {LongBoard} from '../../controls/LongBoard';
import {PickerSheet} from '../../controls/PickerSheet';
import {NoteChoice} from '../../form/keypad/NoteChoice';
import {withGiven} from '../../import/reader/Mapping';
import {fewOf, formatInstant} from '../../locale/Formats';
import {typeOf} from '../../records/definitions/Definitions';
import {chipOf, nameOf, summaryOf, textOf} from '../../records/definitions/Describe';
import {LinkCard} from '../../shell/LinkCard';
import {useSteadyLabQuery} from '../../store/LabQuery';
import {distinct, groupBy} from '../../utilities/Lists';
import {ReagentLotChoice} from '../ResultParts';
import {RESULT} from '../Results';
import {codeOf, withPicked} from './ControlCodes';
import {namesSeries, NOT_CONTROLS} from './Matching';
import {actionFor, entryKeyOf, isRejected} from './Verdicts';

/** A file's rejections, each with what was done about it. */
export function RejectionBoard({preview, answers, onAnswer}) {
  const {t} = useTranslation();
  const {ask} = useFeedback();
  const rejections = preview.entries.filter(isRejected);
  const waiting = rejections.filter((entry) => !actionFor(entry, answers));
  const warnings = preview.entries.filter(({record}) => record.values.violations).length - rejections.length;
  const field = typeOf(RESULT).fieldsByKey.action;

  const answer = (entries, action) =>
    action &&
    onAnswer({
      actions: {...answers.actions, ...Object.fromEntries(entries.map((entry) => [entryKeyOf(entry), action]))},
    });

  function drawRejection(entry) {
    const {record} = entry;
    const action = actionFor(entry, answers);
    const question = {title: nameOf(record), label: t('keypad.whatWasDone'), initial: action};
    return (
      <ItemCard
        key={entryKeyOf(entry)}
        tone="problem"
        title={nameOf(record)}
        subtitle={summaryOf(record)}
        caption={formatInstant(record.occurredAt)}
        note={action ? `“${action}”` : t('qc.import.noAction')}
        chip={chipOf(record)}
        onPress={async () => answer([entry], await ask(question))}
      />
    );
  }

  if (rejections.length === 0) {
    return (
      preview.entries.length > 0 && (
        <Banner tone={warnings > 0 ? 'warning' : 'done'} message={t('qc.import.noRejection', {count: warnings})} />
      )
    );
  }
  return (
    <>
      <LongBoard title={t('qc.import.rejections')} items={rejections} drawItem={drawRejection} />
      {waiting.length > 0 && (
        <NoteChoice
          field={field}
          heading={t('qc.import.actionFor', {count: waiting.length})}
          value={null}
          onChange={(action) => answer(waiting, action)}
        />
      )}
    </>
  );
}

/** Whose results these are, where the file does not say. Two instruments of one make write the same layout. */
export function InstrumentChoice({preview: {mapping}, onChange}) {
  const {t} = useTranslation();
  const runs = useSteadyLabQuery((lab) => lab.qc.runs(), []) ?? [];
  const options = runs.flatMap(([series]) =>
    series.values.device ? {value: series.values.device, label: textOf(series, 'device')} : [],
  );
  return (
    options.length > 1 &&
    !mapping.columns.device &&
    !namesSeries(mapping) && (
      <Dropdown
        label={t('qc.run.instrument')}
        options={options}
        value={mapping.given?.device}
        onChange={(device) => onChange(withGiven(mapping, {device}))}
      />
    )
  );
}

/** Asks once for each test that has several reagent lots open. */
export function ReagentLotChoices({preview: {mapping, entries}, onChange}) {
  const {t} = useTranslation();
  const asked = entries.filter(({openLots}) => openLots?.length > 1);
  return [...groupBy(asked, ({openLots}) => openLots.map(({id}) => id).join())].map(([key, own]) => (
    <ReagentLotChoice
      key={key}
      label={t('qc.import.whichLot', {
        names: fewOf(distinct(own.map(({record}) => record.links.series.values.analyte)), 2),
      })}
      lots={own[0].openLots}
      value={own[0].input.reagentLot}
      onChange={(id) => onChange({...mapping, chosenLots: [id, ...(mapping.chosenLots ?? [])]})}
    />
  ));
}

/** A control whose code does not look like one is pointed out once. */
export function MissedControl({preview: {mapping, rows, skipped}, onChange}) {
  const {t} = useTranslation();
  const [codes, setCodes] = useState();

  function open() {
    const taken = new Set(rows.map((row) => codeOf(row, mapping)));
    setCodes(
      distinct(mapping.table.rows.map((row) => codeOf(row, mapping))).filter((code) => code && !taken.has(code)),
    );
  }

  return (
    skipped[NOT_CONTROLS] > 0 && (
      <>
        <Button kind="text" icon="magnify" label={t('qc.import.missed')} onPress={open} />
        <PickerSheet
          visible={Boolean(codes)}
          title={t('qc.import.whichControl')}
          options={codes?.map((value) => ({value, label: value}))}
          onChange={(code) => onChange(withPicked(mapping, code))}
          onClose={() => setCodes(undefined)}
        />
      </>
    )
  );
}

export function OverviewAfterImport({preview}) {
  const {t} = useTranslation();
  return [...groupBy(preview.entries, ({record}) => record.links.series.values.device)].map(([deviceId, entries]) => {
    const count = entries.filter(isRejected).length;
    const chip = count > 0 && {tone: 'problem', label: t('qc.import.rejected', {count})};
    return (
      <LinkCard
        key={deviceId ?? ''}
        icon="view-list-outline"
        title={t('qc.overview.title')}
        subtitle={textOf(entries[0].record.links.series, 'device')}
        chip={chip}
        tone={chip.tone}
        to="QcOverview"
        params={{deviceId}}
      />
    );
  });
}
