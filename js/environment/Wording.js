import {t} from '../locale/Locale';
import {sum} from '../utilities/Lists';
import {seenAcross} from './Judgement';

/** "2 to 8 °C" */
export const rangeText = (min, max, unit) => t('environment.range', {min, max, unit});

export function monthFiguresOf({readings, excursions, missed}) {
  const seen = seenAcross(readings);
  return {
    readings: readings.length,
    lowest: seen[0],
    highest: seen.at(-1),
    out: sum(excursions.map((excursion) => excursion.readings.length)),
    missed: missed.length,
  };
}

/** `[{label, value}]` that sum up a month's chart. */
export const figuresOf = (chart) =>
  Object.entries(monthFiguresOf(chart)).map(([key, value]) => ({label: t(`environment.figures.${key}`), value}));
