import {ItemCard} from '../controls/ItemCard';
import {LongBoard} from '../controls/LongBoard';
import {formatDay} from '../locale/Formats';
import {t, translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {nameOf, summaryOf, textOf} from '../records/definitions/Describe';
import {pausesUnder} from '../schedules/CycleChanges';
import {useGo} from '../shell/Go';
import {useLabQuery} from '../store/LabQuery';
import {distinct} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';

function wordsFor(record) {
  const {from, to, resumesOn, reason} = record.values;
  const days = {from: from && formatDay(from), to: (to ?? resumesOn) && formatDay(to ?? resumesOn)};
  if (record.type === 'cycle.pause') {
    return [t(resumesOn ? 'workbench.cycles.between' : 'workbench.cycles.since', days), reason];
  }
  return record.type === 'late_change'
    ? [textOf(record, 'change'), t(from === to ? 'inspection.pauses.unloggedOn' : 'inspection.pauses.unlogged', days)]
    : [translateDefinition(typeOf(record.type).title), summaryOf(record)];
}

function PauseRow({pause}) {
  const go = useGo();
  const {recordType, from, addedLate, wasEnded} = pause.values;
  const entered = t('inspection.pauses.entered', {name: textOf(pause, 'operatorId'), day: formatDay(pause.createdDay)});
  // The first release noted no late days.
  const isLate = Boolean(addedLate) || (from < pause.createdDay && !wasEnded);
  return (
    <ItemCard
      title={joinParts(...distinct([translateDefinition(typeOf(recordType).title), nameOf(pause)]))}
      subtitle={joinParts(...wordsFor(pause))}
      caption={entered}
      chip={isLate && {tone: pause.type === 'late_change' ? 'neutral' : 'warning', label: t('inspection.pauses.late')}}
      onPress={() => go.open(pause)}
    />
  );
}

const readPauses = (lab, id, period) => lab.read((scope) => pausesUnder(scope, id, period));

/** Above a clause's records: where, in the period, the lab paused some of its work or changed when it is owed. */
export function PausesBoard({id, period}) {
  const pauses = useLabQuery(readPauses, [id, period]);
  const draw = (pause) => <PauseRow key={pause.id} pause={pause} />;
  return (
    pauses?.length > 0 && <LongBoard title={t('inspection.pauses.title')} items={pauses} drawItem={draw} atFirst={2} />
  );
}

PausesBoard.readAhead = ({read}, {id, period}) => read(readPauses, [id, period]);
