import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {LongBoard} from '../controls/LongBoard';
import {formatDay} from '../locale/Formats';
import {translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {nameOf, textOf} from '../records/definitions/Describe';
import {pausesUnder} from '../schedules/CycleChanges';
import {useGo} from '../shell/Go';
import {useLabQuery} from '../store/LabQuery';
import {distinct} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';

function PauseRow({pause}) {
  const {t} = useTranslation();
  const go = useGo();
  const {recordType, reason, from, resumesOn, addedLate, wasEnded} = pause.values;
  const span = t(resumesOn ? 'workbench.cycles.between' : 'workbench.cycles.since', {
    from: textOf(pause, 'from'),
    to: textOf(pause, 'resumesOn'),
  });
  const entered = t('inspection.pauses.entered', {name: textOf(pause, 'operatorId'), day: formatDay(pause.createdDay)});
  // The first release noted no late days.
  const isLate = Boolean(addedLate) || (from < pause.createdDay && !wasEnded);
  return (
    <ItemCard
      title={joinParts(...distinct([translateDefinition(typeOf(recordType).title), nameOf(pause)]))}
      subtitle={joinParts(span, reason)}
      caption={entered}
      chip={isLate && {tone: 'warning', label: t('inspection.pauses.late')}}
      onPress={() => go.open(pause)}
    />
  );
}

/** Above a clause's records: the times in the period for which the lab paused some of its work. */
export function PausesBoard({id, period}) {
  const {t} = useTranslation();
  const pauses = useLabQuery((lab) => lab.read((scope) => pausesUnder(scope, id, period)), [id, period]);
  const draw = (pause) => <PauseRow key={pause.id} pause={pause} />;
  return (
    pauses?.length > 0 && <LongBoard title={t('workbench.cycles.pauses')} items={pauses} drawItem={draw} atFirst={2} />
  );
}
