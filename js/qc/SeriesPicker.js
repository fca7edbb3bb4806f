import {useState} from 'react';
import {Dropdown} from '../controls/Dropdown';
import {IconButton} from '../controls/IconButton';
import {t} from '../locale/Locale';
import {chipOf, textOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {useSteadyLabQuery} from '../store/LabQuery';
import {groupBy} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {assayOf} from './Series';

const levelOf = ({values}) => sameNameKey(values.level);
const ALL = 'All levels';
const lotOf = ({values}) => sameNameKey(values.lot);

/** Analyte, level and lot. Changing one keeps those after it where it can. Other instruments are read when asked for. */
export function SeriesPicker({nearby, chosen, allLevels, onChange, onAllLevels}) {
  const likeChosen = (among, keyOf) => among.filter((series) => keyOf(series) === keyOf(chosen));
  const ofAssay = likeChosen(nearby, assayOf);
  const [isAsked, setAsked] = useState(false);
  const all = useSteadyLabQuery((lab) => lab.qc.series(chosen.id), [], !isAsked);

  function pickFrom(group) {
    const ofLevel = likeChosen(group, levelOf);
    const nearest = ofLevel.length > 0 ? ofLevel : group;
    onChange((likeChosen(nearest, lotOf)[0] ?? nearest[0]).id);
  }

  function step(by, icon, label) {
    const assays = [
      ...groupBy(
        likeChosen(nearby, ({values}) => values.device),
        assayOf,
      ).values(),
    ];
    const at = assays.findIndex(([series]) => assayOf(series) === assayOf(chosen));
    return (
      assays.length > 1 && (
        <IconButton icon={icon} label={label} onPress={() => pickFrom(assays.at((at + by) % assays.length))} />
      )
    );
  }

  function levels() {
    const groups = groupBy(ofAssay, levelOf);
    const options = [...groups].map(([value, [series]]) => ({value, label: series.values.level}));
    function pick(key) {
      onAllLevels(key === ALL);
      pickFrom(groups.get(key) ?? ofAssay);
    }
    const together = ofAssay.length > 1 ? [{value: ALL, label: t('qc.chart.allLevels')}] : [];
    return (
      <Dropdown
        label={t('qc.chart.level')}
        options={[...together, ...options]}
        value={allLevels && ofAssay.length > 1 ? ALL : levelOf(chosen)}
        onChange={pick}
      />
    );
  }

  function dropdown(label, among, keyOf, describe, more) {
    const groups = groupBy(among, keyOf);
    const options = [...groups].map(([value, [series]]) => ({value, ...describe(series)}));
    return (
      <Dropdown
        label={label}
        options={options}
        value={keyOf(chosen)}
        onChange={(key) => pickFrom(groups.get(key))}
        {...more}
      />
    );
  }

  return (
    <>
      {step(-1, 'chevron-left', t('qc.chart.previous'))}
      {dropdown(
        t('qc.chart.analyte'),
        all ? [...all, ...ofAssay] : ofAssay,
        assayOf,
        (series) => ({
          label: series.values.analyte,
          detail: textOf(series, 'device'),
        }),
        {onOpen: () => setAsked(true), isLoading: !all},
      )}
      {step(1, 'chevron-right', t('qc.chart.next'))}
      {levels()}
      {!allLevels &&
        dropdown(t('qc.chart.lot'), likeChosen(ofAssay, levelOf), lotOf, (series) => ({
          label: t('qc.lot', series.values),
          detail: isInactive(series) ? chipOf(series).label : undefined,
        }))}
    </>
  );
}
