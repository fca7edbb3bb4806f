import {useTranslation} from 'react-i18next';
import {Chart} from '../charts/Chart';
import {AidNote} from '../controls/AidNote';
import {Banner} from '../controls/Banner';
import {Card} from '../controls/Card';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {Loading} from '../controls/Loading';
import {LongBoard} from '../controls/LongBoard';
import {Text} from '../controls/Text';
import {formatDay} from '../locale/Formats';
import {translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {describeValue, optionLabel} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {LinkCard} from '../shell/LinkCard';
import {useLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';
import {analyteSpec, GRADE_TONES, measureOf} from './ChartSpecs';
import {gradeOf} from './EqaAnalytes';
import {dayOfRound, eqaOverview, ROUND} from './EqaRounds';

const ROUNDS_CHARTED = 12;

const roundName = (round) => round.values.roundNo ?? formatDay(dayOfRound(round));

/** `[{tone, label, message}]` */
const flagsOf = ({unacceptable, lastGraded, leaning}, t) =>
  [
    unacceptable.length > 0 && {
      tone: 'problem',
      label: t('indicators.eqa.unacceptable'),
      message: t('indicators.eqa.unacceptableIn', {count: unacceptable.length, round: roundName(lastGraded)}),
    },
    leaning && {
      tone: 'warning',
      label: t('indicators.eqa.bias'),
      message: t(leaning.side > 0 ? 'indicators.eqa.above' : 'indicators.eqa.below', leaning),
    },
  ].filter(Boolean);

export function AnalyteBoard({title, analytes}) {
  const {t} = useTranslation();

  function drawAnalyte(analyte) {
    const {key, name, scheme} = analyte;
    const [flag] = flagsOf(analyte, t);
    return (
      <LinkCard
        key={key}
        title={name}
        subtitle={scheme}
        caption={flag?.message}
        chip={flag}
        tone={flag?.tone}
        to="EqaAnalyte"
        params={{analyte: key}}
      />
    );
  }

  return analytes.length > 0 && <LongBoard title={title} items={analytes} drawItem={drawAnalyte} />;
}

function Samples({rounds}) {
  const {t} = useTranslation();
  const go = useGo();
  const {columns} = typeOf(ROUND).fieldsByKey.results;
  const figuresOf = (row, ...keys) =>
    joinParts(
      ...columns
        .filter(({key}) => keys.includes(key) && row[key])
        .map((column) => `${translateDefinition(column.label)} ${describeValue(row[column.key], column)}`),
    );

  function drawSample({round, row}, index) {
    const grade = gradeOf(row);
    const label = grade && (grade === row.grade ? optionLabel({}, grade) : t(`indicators.eqa.byFigures.${grade}`));
    return (
      <ItemCard
        key={index}
        title={joinParts(roundName(round), row.sample)}
        subtitle={figuresOf(row, 'result', 'target')}
        caption={figuresOf(row, 'biasPct', 'sdi')}
        chip={grade && {tone: GRADE_TONES[grade], label}}
        onPress={() => go.open(round)}
      />
    );
  }

  const samples = [...rounds].reverse().flatMap(({round, rows}) => rows.map((row) => ({round, row})));
  return <LongBoard title={t('indicators.results')} items={samples} drawItem={drawSample} />;
}

/** Route `EqaAnalyte`: `{analyte}`, which is its key. */
export function EqaAnalyteScreen({route: {params}}) {
  const {t} = useTranslation();
  const go = useGo();
  const overview = useLabQuery((lab) => lab.read(eqaOverview));
  const analyte = overview?.analytes.find(({key}) => key === params.analyte);
  if (!analyte) {
    return (
      <LabScreen title={t('indicators.eqa.title')}>
        {overview ? <EmptyState icon="earth" message={t('indicators.noResults')} /> : <Loading />}
      </LabScreen>
    );
  }
  const charted = analyte.rounds.slice(-ROUNDS_CHARTED);
  const measure = measureOf(charted);
  const label = measure && t(`indicators.eqa.across.${measure}`);
  return (
    <LabScreen title={analyte.name} subtitle={analyte.scheme}>
      {flagsOf(analyte, t).map((flag) => (
        <Banner key={flag.tone} tone={flag.tone} title={flag.label} message={flag.message} />
      ))}
      {measure && (
        <Card>
          <Text variant="label">{label}</Text>
          <Chart
            spec={analyteSpec(charted, measure)}
            label={label}
            onPressPoint={({id}) => go.open({type: ROUND, id})}
          />
        </Card>
      )}
      <Samples rounds={analyte.rounds} />
      <AidNote />
    </LabScreen>
  );
}
