import {useTranslation} from 'react-i18next';
import {Dropdown} from '../controls/Dropdown';
import {chipOf, textOf} from '../records/definitions/Describe';
import {groupBy} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {assayOf} from './Series';

const levelOf = ({values}) => sameNameKey(values.level);
const lotOf = ({values}) => sameNameKey(values.lot);

/** Analyte, level and lot. Changing one keeps those after it where it can. */
export function SeriesPicker({all, chosen, onChange}) {
  const {t} = useTranslation();
  const likeChosen = (among, keyOf) => among.filter((series) => keyOf(series) === keyOf(chosen));
  const ofAssay = likeChosen(all, assayOf);

  function pickFrom(group) {
    const ofLevel = likeChosen(group, levelOf);
    const nearest = ofLevel.length > 0 ? ofLevel : group;
    onChange((likeChosen(nearest, lotOf)[0] ?? nearest[0]).id);
  }

  function dropdown(label, among, keyOf, describe) {
    const groups = groupBy(among, keyOf);
    const options = [...groups].map(([value, [series]]) => ({value, ...describe(series)}));
    return (
      <Dropdown label={label} options={options} value={keyOf(chosen)} onChange={(key) => pickFrom(groups.get(key))} />
    );
  }

  return (
    <>
      {dropdown(t('qc.chart.analyte'), all, assayOf, (series) => ({
        label: series.values.analyte,
        detail: textOf(series, 'device'),
      }))}
      {dropdown(t('qc.chart.level'), ofAssay, levelOf, (series) => ({label: series.values.level}))}
      {dropdown(t('qc.chart.lot'), likeChosen(ofAssay, levelOf), lotOf, (series) => ({
        label: t('qc.lot', series.values),
        detail: chipOf(series).label,
      }))}
    </>
  );
}
