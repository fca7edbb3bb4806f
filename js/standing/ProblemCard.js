import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {ItemCard} from '../controls/ItemCard';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';
import {problemChip, problemDate, problemTitle} from './Problems';

/** A problem, which leads to the entry that mends it or, in Inspection, to the record behind it. */
export function ProblemCard({problem}) {
  const {t} = useTranslation();
  const {follow, link} = useGo();
  const readOnly = useReadOnly();
  const {reason, about, record, remedy, withdrawal} = problem;
  const mends = !readOnly && Boolean(remedy);
  const withdraw = {icon: 'power-plug-off-outline', label: t('standing.takeOut'), onPress: () => follow(withdrawal)};

  return (
    <ItemCard
      tone="problem"
      title={problemTitle(problem)}
      subtitle={joinParts(about, problemDate(problem))}
      caption={mends && t(`standing.${reason}.remedy`)}
      chip={problemChip(problem)}
      action={!readOnly && Boolean(withdrawal) && withdraw}
      {...link((way) => way.follow(mends ? remedy : {open: record}))}
    />
  );
}

export const drawProblem = (problem, index) => <ProblemCard key={index} problem={problem} />;

/** On the page of something that is not fit for use today: why not. */
export function ProblemsBoard({problems: all, omit = []}) {
  const {t} = useTranslation();
  const {follow} = useGo();
  const readOnly = useReadOnly();
  const problems = all?.filter(({reason}) => !omit.includes(reason));
  const withdrawal = !readOnly && problems?.find((problem) => problem.withdrawal)?.withdrawal;

  return (
    problems?.length > 0 && (
      <Board title={t('standing.title')}>
        {problems.map((problem, index) => drawProblem({...problem, withdrawal: null}, index))}
        {Boolean(withdrawal) && (
          <Button kind="outlined" danger label={t('standing.takeOut')} onPress={() => follow(withdrawal)} />
        )}
      </Board>
    )
  );
}

const readStanding = (lab, id) => lab.standing.of(id);

export function StandingBoard({record, omit}) {
  return <ProblemsBoard problems={useLabQuery(readStanding, [record.id])} omit={omit} />;
}

StandingBoard.readAhead = ({read}, {record}) => read(readStanding, [record.id]);
