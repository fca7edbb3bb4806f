import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AidNote} from '../controls/AidNote';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {ItemCard} from '../controls/ItemCard';
import {Text} from '../controls/Text';
import {formatInstant} from '../locale/Formats';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {LinkCard} from '../shell/LinkCard';
import {useLab} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {sum} from '../utilities/Lists';
import {checkIds, outcomeOf, VALIDATION, validationOf} from './SelfCheck';

const TONES = {pass: 'done', fail: 'problem', unconfirmed: 'warning', running: 'todo'};

const ICONS = {
  database: 'database-outline',
  records: 'database-search-outline',
  files: 'file-multiple-outline',
  encryption: 'lock-outline',
  pdf: 'file-pdf-box',
  reminder: 'bell-outline',
};

export function SelfCheckCard() {
  const {t} = useTranslation();
  return <LinkCard icon="cellphone-check" title={t('selfcheck.title')} subtitle={t('selfcheck.hint')} to="SelfCheck" />;
}

function CheckCard({id, outcome, detail}) {
  const {t} = useTranslation();
  return (
    <ItemCard
      icon={ICONS[id]}
      label={t(`selfcheck.checks.${id}.title`)}
      title={t(`selfcheck.checks.${id}.title`)}
      subtitle={detail ?? t(`selfcheck.checks.${id}.hint`)}
      tone={TONES[outcome]}
      chip={outcome && {tone: TONES[outcome], label: t(`selfcheck.outcomes.${outcome}`)}}
    />
  );
}

function ErrorLogBoard({outcome}) {
  const {t} = useTranslation();
  const {selfcheck} = useLab();
  const {attempt} = useFeedback();
  const errors = useSteadyLabQuery(selfcheck.errors, [outcome]);
  const latest = errors?.[0];
  return (
    errors && (
      <Board title={t('selfcheck.errors.title')}>
        <ItemCard
          icon="text-box-search-outline"
          title={t('selfcheck.errors.count', {count: sum(errors.map(({times}) => times))})}
          subtitle={latest && t('selfcheck.errors.latest', {when: formatInstant(latest.at)})}
        />
        {latest && (
          <>
            <Text variant="caption" muted>
              {t('selfcheck.errors.hint')}
            </Text>
            <Button
              kind="outlined"
              label={t('selfcheck.errors.share')}
              onPress={() => attempt(selfcheck.shareErrors)}
            />
          </>
        )}
      </Board>
    )
  );
}

/** Route `SelfCheck`. */
export function SelfCheckScreen() {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const [results, setResults] = useState();
  const [logged, setLogged] = useState();
  const outcome = results && (results.length < checkIds.length ? 'running' : outcomeOf(results));
  const isFinished = Boolean(outcome) && outcome !== 'running';

  function run() {
    setResults([]);
    setLogged(undefined);
    return lab.selfcheck.run(setResults);
  }

  const log = () => (logged ? go.open(logged) : go.add(VALIDATION, validationOf(results), setLogged));
  const resultAt = (index) => (index === results?.length ? {outcome: 'running'} : results?.[index]);

  return (
    <LabScreen
      title={t('selfcheck.title')}
      footer={
        <>
          <Button
            kind={isFinished ? 'outlined' : 'filled'}
            label={t(isFinished ? 'selfcheck.again' : 'selfcheck.run')}
            onPress={run}
          />
          {isFinished && <Button label={t(logged ? 'selfcheck.openRecord' : 'selfcheck.log')} onPress={log} />}
        </>
      }>
      <Banner tone={TONES[outcome]} {...t(`selfcheck.summaries.${outcome ?? 'idle'}`, {returnObjects: true})} />
      <Board title={t('selfcheck.board')} progress={results && results.length / checkIds.length}>
        {checkIds.map((id, index) => (
          <CheckCard key={id} id={id} {...resultAt(index)} />
        ))}
      </Board>
      <ErrorLogBoard outcome={outcome} />
      <AidNote />
    </LabScreen>
  );
}
