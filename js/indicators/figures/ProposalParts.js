import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {ItemCard} from '../../controls/ItemCard';
import {Text} from '../../controls/Text';
import {FieldInput} from '../../form/inputs/FieldInput';
import {RecordCard} from '../../form/RecordCard';
import {errorText} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {chipOf, nameOf, textOf} from '../../records/definitions/Describe';
import {isRequired} from '../../records/definitions/Values';
import {LinkCard} from '../../shell/LinkCard';
import {useLab, useReadOnly} from '../../store/LabContext';
import {useLabQuery, useSteadyLabQuery} from '../../store/LabQuery';
import {MEASUREMENT} from '../Targets';
import {indicatorsOfMonth, proposalFor} from './Measures';

const FIGURE_KEYS = ['numerator', 'denominator'];

const knownKeysOf = (proposal) => FIGURE_KEYS.filter((key) => proposal[key]);

const valuesOf = (proposal) =>
  Object.fromEntries(knownKeysOf(proposal).map((key) => [key, String(proposal[key].value)]));

const differs = (proposal, {values}) =>
  Object.entries(valuesOf(proposal)).some(([key, value]) => values[key] !== value);

/** Each figure opens the records behind it. */
function ProposedFigures({indicator, proposal}) {
  const {t} = useTranslation();
  return knownKeysOf(proposal).map((key) => {
    const title = t(`figures.measures.${indicator.values.takenFrom}.${key}`);
    return (
      <LinkCard
        key={key}
        to="Records"
        params={{title, filter: proposal[key].filter}}
        title={title}
        figure={proposal[key].value}
      />
    );
  });
}

/** Asks only for what the records cannot say, and for an action if the target was missed. */
function ProposalCard({indicator, proposal, month}) {
  const {t} = useTranslation();
  const {records} = useLab();
  const {attempt} = useFeedback();
  const [typed, setTyped] = useState({});
  const [wasTried, setTried] = useState(false);
  const input = {indicator: indicator.id, month, ...typed, ...valuesOf(proposal)};
  const preview = useSteadyLabQuery(() => records.preview(MEASUREMENT, input), [input]);
  if (!preview) {
    return null;
  }

  const {record, problems} = preview;
  const {fieldsByKey} = typeOf(MEASUREMENT);
  const {takenFrom, direction} = indicator.values;
  const asked = [...FIGURE_KEYS, 'action'].filter((key) => !proposal[key] && isRequired(fieldsByKey[key], record));
  const fieldOf = (key) => ({
    ...fieldsByKey[key],
    ...(takenFrom && key === 'denominator' && {label: t(`figures.measures.${takenFrom}.denominator`)}),
  });
  const chip = chipOf(record);

  async function save() {
    setTried(true);
    if (Object.keys((await records.preview(MEASUREMENT, input)).problems).length === 0) {
      await attempt(() => records.add(MEASUREMENT, input));
    }
  }

  return (
    <Board
      title={nameOf(indicator)}
      aside={t(`indicators.targetIs.${direction}`, {
        target: textOf(record.values.target ? record : indicator, 'target'),
      })}>
      <ProposedFigures indicator={indicator} proposal={proposal} />
      {asked.map((key) => (
        <FieldInput
          key={key}
          field={{...fieldOf(key), required: true}}
          record={record}
          problem={wasTried ? problems[key] : undefined}
          value={typed[key]}
          onChange={(value) => setTyped((before) => ({...before, [key]: value}))}
        />
      ))}
      {wasTried && problems.numerator && proposal.numerator && (
        <Banner tone="problem" message={errorText(problems.numerator)} />
      )}
      {chip && <ItemCard title={textOf(record, 'value')} chip={chip} />}
      {proposal.denominator?.value === 0 ? (
        <Text muted>{t('figures.nothingToCount')}</Text>
      ) : (
        <Button kind="outlined" label={t('figures.save')} onPress={save} />
      )}
    </Board>
  );
}

/** At month end: each indicator's result, or what is proposed for it. */
export function MonthIndicators({month}) {
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const listed = useLabQuery((lab) => lab.read((scope) => indicatorsOfMonth(scope, month)), [month]) ?? [];
  const saved = listed.filter(({result}) => result);

  return (
    <>
      {!readOnly &&
        listed.map((one) => !one.result && <ProposalCard key={one.indicator.id + month} month={month} {...one} />)}
      {saved.length > 0 && (
        <Board title={t('figures.results')}>
          {saved.map(({result, proposal}) => (
            <RecordCard
              key={result.id}
              record={result}
              {...(differs(proposal, result) && {caption: t('figures.differs')})}
            />
          ))}
        </Board>
      )}
    </>
  );
}

/** On a result's page or, with a way to use them, on its form: what the records say now. */
export function RecordsBehind({record, form}) {
  const {t} = useTranslation();
  const {indicator: id, month} = record.values;
  const {indicator} = record.links;
  const proposal = useLabQuery(
    (lab) => indicator && month && lab.read((scope) => proposalFor(scope, indicator, month)),
    [id, month],
  );
  const use = () => Object.entries(valuesOf(proposal)).forEach(([key, value]) => form.change(key, value));

  return (
    Boolean(proposal?.numerator) && (
      <Board
        title={t('figures.fromRecords')}
        action={form && differs(proposal, record) && {label: t('figures.use'), onPress: use}}>
        <ProposedFigures indicator={indicator} proposal={proposal} />
        {!form && differs(proposal, record) && <Banner tone="warning" message={t('figures.differs')} />}
      </Board>
    )
  );
}
