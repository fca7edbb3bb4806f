import {formatDay, formatInstant} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {joinParts} from '../../utilities/Text';
import {shortened} from '../reader/Grid';

export const SAMPLE_CELLS = 3;

const WRITERS = {
  day: formatDay,
  instant: formatInstant,
  temperature: (value) => `${value} ${t('import.units.celsius')}`,
  percent: (value) => `${value} %`,
  interval: (value) => t('import.days', {count: Number(value)}),
  yesNo: (value) => t(value ? 'common.yes' : 'common.no'),
  outcome: (value) => t(`import.outcomes.${value}`),
};

/** A value that was read for a field, in the lab's words. */
export const valueText = ({kind}, value) => WRITERS[kind]?.(value) ?? value;

/** A few cells on one short line. */
export const sampleText = (cells) => joinParts(...cells.filter(Boolean).slice(0, SAMPLE_CELLS).map(shortened));
