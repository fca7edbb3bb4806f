import {useState} from 'react';
import {Chip} from '../controls/Chip';
import {KeypadScreen} from '../form/keypad/KeypadScreen';
import {t} from '../locale/Locale';
import {chipOf, textOf} from '../records/definitions/Describe';
import {useToday} from '../store/LabContext';
import {BetweenRounds} from './BetweenRounds';
import {excessOf} from './Judgement';
import {slotInRound} from './Round';
import {slotNameOf} from './Slots';
import {rangeText} from './Wording';

function Verdict({record}) {
  const chip = chipOf(record);
  const excess = excessOf(record.values);
  const outBy = t('environment.outBy', {excess: excess.toFixed(), unit: record.links.limit.values.unit});
  return <Chip tone={chip.tone} label={excess.gt(0) ? outBy : chip.label} />;
}

function stepOf(item, early) {
  const {location, min, max, unit} = item.record.values;
  return {
    name: location,
    detail: textOf(item.record, 'parameter'),
    expected: rangeText(min, max, unit),
    unit,
    input: {limit: item.record.id},
    at(instant) {
      const slot = slotInRound(item.record, instant, early);
      return {occasion: slotNameOf({part: slot}), input: {limit: item.record.id, slot}};
    },
  };
}

async function loadSteps(lab, early) {
  const {now, later} = await lab.environment.pending();
  const takenEarly = later.filter((item) => item.part === early?.slot);
  return [...now.map((item) => stepOf(item)), ...takenEarly.map((item) => stepOf(item, early))];
}

/** Route `Round`: every reading that is pending at this time of day. */
export function RoundScreen() {
  const day = useToday();
  const [early, setEarly] = useState();

  return (
    <KeypadScreen
      key={early?.slot}
      title={t('environment.round.title')}
      type="environment"
      noteKey="correctiveNote"
      Verdict={Verdict}
      loadSteps={loadSteps}
      inputs={[early]}
      save={(lab, input) => lab.records.add('environment', input)}
      empty={<BetweenRounds onStartEarly={(slot) => setEarly({slot, day})} />}
    />
  );
}

RoundScreen.readAhead = ({read}) => read(loadSteps, [undefined]);
