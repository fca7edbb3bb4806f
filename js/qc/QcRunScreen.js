import {useState} from 'react';
import {Button} from '../controls/Button';
import {Chip} from '../controls/Chip';
import {EmptyState} from '../controls/EmptyState';
import {Text} from '../controls/Text';
import {FieldInput} from '../form/inputs/FieldInput';
import {KeypadScreen} from '../form/keypad/KeypadScreen';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, textOf} from '../records/definitions/Describe';
import {acceptanceLimitsOf} from '../records/history/AcceptanceLimits';
import {useGo} from '../shell/Go';
import {useToday} from '../store/LabContext';
import {dayOf} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {lotInUse} from './ReagentLots';
import {ReagentLotChoice} from './ResultParts';
import {RESULT} from './Results';
import {EarlierRejection, RuleHits} from './RuleHits';
import {inLevelOrder} from './Series';
import {distanceText, targetText} from './Wording';

const FEW_CONTROLS = 3;

function Verdict({record}) {
  const {tone, label} = chipOf(record);
  return (
    <>
      <Chip tone={tone} label={joinParts(label, record.values.ruleHits)} />
      <Text variant="caption" muted>
        {distanceText(record.values.z)}
      </Text>
    </>
  );
}

// A rule that one result hits by itself is explained by its verdict.
const Explanation = ({record}) => <RuleHits record={record} least={2} />;

const columnsOf = (steps) =>
  distinct([...steps].sort((one, other) => inLevelOrder(one.series, other.series)).map(({column}) => column));

function stepOf({series, runId, lotsOn}, index, run) {
  const {analyte, level, lot, unit} = series.values;
  const {device} = series.links;
  const hasTwoLots = run.some((other) => other.series !== series && other.series.subject === series.subject);
  return {
    series,
    lotsOn,
    row: analyte,
    column: joinParts(level, hasTwoLots && lot),
    name: joinParts(analyte, level),
    detail: t('qc.lot', {lot}),
    occasion: textOf(series, 'device'),
    unit,
    input: {series: series.id, runId},
    wayOut: device && {label: t('qc.run.openInstrument'), record: device},
  };
}

const loadSteps = async (lab, seriesIds) => (await lab.qc.planRun(seriesIds)).map(stepOf);

/** Route `QcRun`: `{seriesIds}`. */
export function QcRunScreen({route}) {
  const go = useGo();
  const today = useToday();
  const [occurredAt, setOccurredAt] = useState(null);
  const [chosenLots, setChosenLots] = useState([]);
  const [orderings, setOrderings] = useState(0);

  function settingsOf({series, lotsOn}, hasBegun) {
    const day = occurredAt ? dayOf(occurredAt) : today;
    const {targetMean, targetSd, unit} = acceptanceLimitsOf({links: {series}, day}, 'series', today);
    const lots = lotsOn(day);
    const reagentLot = lotInUse(lots, chosenLots);
    const setOrder = () => go.ask('QcOrder', {deviceId: series.values.device}, () => setOrderings(orderings + 1));
    return {
      input: {occurredAt, reagentLot},
      expected: targetText(targetMean, targetSd, unit),
      isWaiting: lots.length > 1 && !reagentLot,
      question: lots.length > 1 && (
        <ReagentLotChoice
          required
          label={t('qc.run.whichLot')}
          lots={lots}
          value={reagentLot}
          onChange={(id) => setChosenLots([id, ...chosenLots])}
        />
      ),
      controls: (
        <>
          <FieldInput field={typeOf(RESULT).fieldsByKey.occurredAt} value={occurredAt} onChange={setOccurredAt} />
          {!hasBegun && route.params.seriesIds.length > FEW_CONTROLS && (
            <Button kind="text" icon="sort" label={t('qc.order.title')} onPress={setOrder} />
          )}
        </>
      ),
    };
  }

  return (
    <KeypadScreen
      key={orderings}
      columnsOf={columnsOf}
      settingsOf={settingsOf}
      Question={EarlierRejection}
      Explanation={Explanation}
      title={t('qc.run.title')}
      type={RESULT}
      noteKey="action"
      Verdict={Verdict}
      loadSteps={loadSteps}
      inputs={[route.params.seriesIds]}
      save={(lab, input) => lab.qc.saveInRun(input)}
      empty={<EmptyState icon="target" title={t('qc.noneInUse')} message={t('qc.noneInUseHint')} />}
    />
  );
}

QcRunScreen.readAhead = ({read}, {seriesIds}) => read(loadSteps, [seriesIds]);
