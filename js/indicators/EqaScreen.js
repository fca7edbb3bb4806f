import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chart} from '../charts/Chart';
import {AidNote} from '../controls/AidNote';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {Card} from '../controls/Card';
import {Dropdown} from '../controls/Dropdown';
import {EmptyState} from '../controls/EmptyState';
import {Loading} from '../controls/Loading';
import {LongBoard} from '../controls/LongBoard';
import {RecordCard} from '../form/RecordCard';
import {formatDay} from '../locale/Formats';
import {textOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useReadOnly, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {daysBetween} from '../utilities/Dates';
import {joinParts} from '../utilities/Text';
import {scoreSpec} from './ChartSpecs';
import {AnalyteBoard} from './EqaAnalyteScreen';
import {dayOfRound, eqaOverview, ROUND} from './EqaRounds';

const ROUNDS_AT_A_TIME = 12;

function timingOf({values: {closingDate, submittedOn}}, t) {
  if (submittedOn) {
    return t(submittedOn > closingDate ? 'indicators.eqa.submittedLate' : 'indicators.eqa.submitted', {
      day: formatDay(submittedOn),
    });
  }
  return closingDate && t('indicators.eqa.closingDate', {day: formatDay(closingDate)});
}

function RoundCard({round}) {
  const {t} = useTranslation();
  const today = useToday();
  const {provider, roundNo, closingDate, submittedOn} = round.values;
  const days = closingDate && !submittedOn ? daysBetween(today, closingDate) : undefined;
  const countdown = days !== undefined && {
    tone: days < 0 ? 'problem' : 'todo',
    label: t(days < 0 ? 'indicators.eqa.overdue' : 'indicators.eqa.closesIn', {count: Math.abs(days)}),
  };
  return (
    <RecordCard
      record={round}
      subtitle={joinParts(provider, roundNo)}
      caption={timingOf(round, t)}
      {...(countdown && {chip: countdown, tone: countdown.tone})}
    />
  );
}

const drawRound = (round) => <RoundCard key={round.id} round={round} />;

function Scores({schemes}) {
  const {t} = useTranslation();
  const go = useGo();
  const [chosen, setChosen] = useState();
  const [most, setMost] = useState(ROUNDS_AT_A_TIME);
  const scheme = schemes.find(({key}) => key === chosen) ?? schemes[0];
  const rounds = scheme.rounds.slice(-most);
  const more = {label: t('controls.showMore'), onPress: () => setMost(most + ROUNDS_AT_A_TIME)};
  return (
    <Board title={t('indicators.eqa.scores')} action={scheme.rounds.length > most && more}>
      <Dropdown
        label={t('indicators.eqa.scheme')}
        options={schemes.map(({key, name}) => ({value: key, label: name}))}
        value={scheme.key}
        onChange={setChosen}
      />
      {rounds.some(({values}) => values.scorePct) && (
        <Card>
          <Chart
            spec={scoreSpec(rounds)}
            label={t('indicators.eqa.chart', {name: scheme.name})}
            onPressPoint={({id}) => go.open({type: ROUND, id})}
          />
        </Card>
      )}
      {[...rounds].reverse().map((round) => (
        <RecordCard
          key={round.id}
          record={round}
          title={joinParts(round.values.roundNo ?? formatDay(dayOfRound(round)), textOf(round, 'scorePct'))}
          subtitle={timingOf(round, t)}
          caption={undefined}
        />
      ))}
    </Board>
  );
}

function Overview({schemes, analytes, ...listed}) {
  const {t} = useTranslation();
  const flagged = analytes.filter(({unacceptable, leaning}) => unacceptable.length > 0 || leaning);
  const drawStage = (stage) =>
    listed[stage].length > 0 && (
      <LongBoard title={t(`indicators.eqa.${stage}`)} items={listed[stage]} drawItem={drawRound} />
    );
  if (Object.values(listed).flat().length + schemes.length === 0) {
    return <EmptyState icon="earth" title={t('indicators.eqa.empty')} message={t('indicators.eqa.emptyHint')} />;
  }
  return (
    <>
      {drawStage('failed')}
      <AnalyteBoard title={t('indicators.eqa.flagged')} analytes={flagged} />
      {drawStage('toSubmit')}
      {drawStage('awaiting')}
      {schemes.length > 0 && <Scores schemes={schemes} />}
      <AnalyteBoard
        title={t(flagged.length > 0 ? 'indicators.eqa.otherAnalytes' : 'indicators.eqa.analytes')}
        analytes={analytes.slice(flagged.length)}
      />
      <AidNote />
    </>
  );
}

/** Route `Eqa`. */
export function EqaScreen() {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const overview = useLabQuery((lab) => lab.read(eqaOverview));
  return (
    <LabScreen
      title={t('indicators.eqa.title')}
      footer={!readOnly && <Button label={t('indicators.eqa.add')} onPress={() => go.add(ROUND)} />}>
      {overview ? <Overview {...overview} /> : <Loading />}
    </LabScreen>
  );
}
