import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {Choices} from '../../controls/Choices';
import {EmptyState} from '../../controls/EmptyState';
import {useFeedback} from '../../controls/Feedback';
import {Field} from '../../controls/Field';
import {ItemCard} from '../../controls/ItemCard';
import {Loading} from '../../controls/Loading';
import {TextField} from '../../controls/TextField';
import {Tick} from '../../controls/Tick';
import {FieldInput} from '../../form/inputs/FieldInput';
import {MappingStep} from '../../import/steps/MappingStep';
import {formatDay} from '../../locale/Formats';
import {errorText} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {textOf} from '../../records/definitions/Describe';
import {LabScreen} from '../../shell/LabScreen';
import {useLeaveGuard} from '../../shell/LeaveGuard';
import {useLab} from '../../store/LabContext';
import {useSteadyLabQuery} from '../../store/LabQuery';
import {earliest} from '../../utilities/Dates';
import {joinParts, listOf} from '../../utilities/Text';
import {NoneInUse} from '../Links';
import {lotKeyOf, sortSeries} from '../Series';
import {givesOnlyRange, INSERT, readInsert, sdIn, sdKeepingCv} from './Insert';
import {TargetTable} from './TargetTable';

const NO_SHEET = {found: new Map(), reasons: []};

function OldLot({lot: {lot, series, isSucceeded}, ...field}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt, confirm} = useFeedback();
  const expiry = earliest(...series.map(({values}) => values.lotExpiry));
  const about = joinParts(
    listOf(series.map(({values}) => values.level)),
    t('qc.run.controls', {count: series.length}),
    listOf(series.map((one) => textOf(one, 'device') || textOf(one, 'group'))),
    expiry && t('qc.lots.expiresOn', {day: formatDay(expiry)}),
  );
  const question = {
    title: t('qc.newLot.endOld', {lot}),
    message: t('qc.newLot.endOldHint'),
    confirmLabel: t('qc.newLot.end'),
  };
  const end = () => attempt(async () => (await confirm(question)) && lab.qc.endSeries(series));
  return isSucceeded ? (
    <ItemCard
      icon="flask-off-outline"
      title={t('qc.lots.end', {lot})}
      subtitle={about}
      caption={t('qc.lots.succeeded')}
      onPress={end}
    />
  ) : (
    <TextField label={t('qc.lots.newFor', {lot})} help={about} {...field} />
  );
}

function LotForm({lots}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt, confirm, toast} = useFeedback();
  const [form, setForm] = useState({});
  const {numbers = {}, typed = {}, sheet = NO_SHEET, problems = {}, expiry, spread, keepsCv, job} = form;
  const change = (changes) => setForm((current) => ({...current, ...changes}));

  const inSheet = ({series}, key) => series.map(({id}) => sheet.found.get(id)?.[key]).find(Boolean);
  const numberOf = (lot) => (lot.isSucceeded ? '' : (numbers[lot.key] ?? inSheet(lot, 'lot') ?? ''));
  const replaced = new Map(
    lots
      .filter((lot) => numberOf(lot).trim())
      .map((lot) => [lot.key, {lot: numberOf(lot), lotExpiry: expiry ?? inSheet(lot, 'lotExpiry')}]),
  );
  const all = sortSeries(lots.flatMap(({series, isSucceeded}) => (isSucceeded ? [] : series)));
  const rows = all
    .filter((series) => replaced.has(lotKeyOf(series)))
    .map((series) => {
      const read = sheet.found.get(series.id) ?? {};
      const {targetMean = read.targetMean} = typed[series.id] ?? {};
      const {targetSd = keepsCv ? sdKeepingCv(series, targetMean) : sdIn(read, spread)} = typed[series.id] ?? {};
      return {series, ...replaced.get(lotKeyOf(series)), targetMean, targetSd};
    });
  const filled = rows.filter(({targetMean, targetSd}) => targetMean || targetSd);
  const asksSpread = !keepsCv && [...sheet.found.values()].some(givesOnlyRange);
  const leave = useLeaveGuard(rows.length > 0);

  async function take(mapping) {
    change({sheet: readInsert(mapping, all), job: undefined, typed: {}, spread: undefined, problems: {}});
    await lab.imports.remember(mapping);
  }

  async function pickSheet() {
    const file = await lab.device.files.pick({});
    const opened = file && (await lab.imports.open(INSERT, file));
    if (opened) {
      await ((await lab.imports.obstacleIn(opened.mapping))
        ? change({job: {...opened, fileName: file.name}})
        : take(opened.mapping));
    }
  }

  async function save(sideBySide) {
    const blank = rows.filter((row) => !filled.includes(row)).map(({series}) => series.values.analyte);
    const question = {
      title: t('qc.lots.blank', {count: blank.length}),
      message: t('qc.lots.blankHint', {names: listOf(blank)}),
      confirmLabel: t('common.save'),
    };
    try {
      if (blank.length === 0 || (await confirm(question))) {
        await lab.qc.replaceLots(filled, {sideBySide});
        toast(t('qc.lots.started', {count: filled.length}));
        leave();
      }
    } catch (error) {
      change({problems: error.problems});
      throw error;
    }
  }

  if (job) {
    return <MappingStep {...job} onChange={(mapping) => change({job: {...job, mapping}})} onDone={take} />;
  }

  const isReady = filled.length > 0 && !(asksSpread && !spread);
  return (
    <LabScreen
      title={t('qc.lots.title')}
      footer={
        <>
          <Button
            kind="outlined"
            label={t('qc.lots.sideBySide')}
            disabled={!isReady}
            onPress={() => attempt(() => save(true))}
          />
          <Button label={t('qc.lots.replace')} disabled={!isReady} onPress={() => attempt(() => save(false))} />
        </>
      }>
      <Board title={t('qc.lots.lots')} aside={t('qc.lots.lotsHint')}>
        {lots.map((lot) => {
          const problem = lot.series.map(({id}) => problems[`${id} lot`]).find(Boolean);
          return (
            <OldLot
              key={lot.key}
              lot={lot}
              value={numberOf(lot)}
              error={problem && errorText(problem)}
              onChangeText={(text) => change({numbers: {...numbers, [lot.key]: text}})}
            />
          );
        })}
        <FieldInput
          field={typeOf('qc_series').fieldsByKey.lotExpiry}
          value={expiry ?? earliest(...rows.map(({lotExpiry}) => lotExpiry))}
          onChange={(day) => change({expiry: day ?? ''})}
        />
      </Board>
      <Button
        kind="outlined"
        icon="file-import-outline"
        label={t('qc.lots.fromSheet')}
        onPress={() => attempt(pickSheet)}
      />
      {form.sheet && (
        <Banner
          tone={sheet.found.size > 0 && sheet.reasons.length === 0 ? 'info' : 'warning'}
          title={t('qc.lots.read', {count: sheet.found.size})}
          message={sheet.reasons.join('\n')}
        />
      )}
      {asksSpread && (
        <Field label={t('qc.lots.spread')} required>
          <Choices
            label={t('qc.lots.spread')}
            options={[2, 3].map((size) => ({value: size, label: t('qc.lots.plusMinus', {size})}))}
            value={spread}
            onChange={(size) => change({spread: size})}
          />
        </Field>
      )}
      {rows.length > 0 ? (
        <>
          <Tick label={t('qc.lots.keepCv')} value={keepsCv} onChange={(keeps) => change({keepsCv: keeps})} />
          <TargetTable
            rows={rows}
            problems={problems}
            found={sheet.found}
            onChange={(id, values) => change({typed: {...typed, [id]: {...typed[id], ...values}}})}
          />
        </>
      ) : (
        <EmptyState compact icon="table-edit" message={t('qc.lots.start')} />
      )}
    </LabScreen>
  );
}

/** Route `QcLots`: `{deviceId}`, which is left out for the controls that have no instrument. */
export function LotsScreen({route: {params}}) {
  const {t} = useTranslation();
  const lots = useSteadyLabQuery((lab) => lab.qc.lots(params.deviceId), []);
  return lots?.length > 0 ? (
    <LotForm lots={lots} />
  ) : (
    <LabScreen title={t('qc.lots.title')}>{lots ? <NoneInUse /> : <Loading />}</LabScreen>
  );
}
