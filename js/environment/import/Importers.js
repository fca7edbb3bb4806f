import {directoryFor} from '../../import/Directories';
import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {RuleError} from '../../utilities/Errors';
import {onceEach} from '../../utilities/Lists';
import {isOutOfRange} from '../Judgement';
import {findExcursions, notesFor} from './Excursions';
import {LOG_FIELDS, logColumnsBySight, splitPlaceHeading} from './LogColumns';
import {limitCell} from './Measures';
import {needsPlace, placeObstacle, placesOf, reconsiderPlace} from './Places';

const PARAMETERS = ['temperature', 'humidity'];

// A list's own export has one column of readings, and names each one's limit in full.
const LIMIT_NAME = /^(.*) · (temperature|humidity)$/i;

/** For a log with no location column, the mapping names its `place`. */
async function prepareReadings(scope, {format, place}, names) {
  const directory = await directoryFor(scope, typeOf('environment').fieldsByKey.limit);
  const field = format.fieldsByKey.location;
  const sources = Object.fromEntries(
    PARAMETERS.map((value) => [value, {value, limit: 'location', occurredAt: 'readAt'}]),
  );
  const settlersAt = onceEach((location) => {
    const [, name = location, named] = LIMIT_NAME.exec(location) ?? [];
    return onceEach((key) =>
      names.settlerOf({field, name, directory, narrow: {parameter: named?.toLowerCase() ?? key}}),
    );
  });
  return (row) => {
    const {readAt: occurredAt, location = place, minSeen, maxSeen, correctiveNote, note} = row.values;
    if (!location) {
      throw new RuleError('import.refused.placeNeeded');
    }
    return PARAMETERS.filter((key) => row.values[key]).map((key) => {
      const value = row.values[key];
      return {
        input:
          key === 'temperature'
            ? {value, occurredAt, correctiveNote, note, minSeen, maxSeen}
            : {value, occurredAt, correctiveNote, note},
        links: {limit: settlersAt(location)(key)(row)},
        sources: sources[key],
      };
    });
  };
}

const readings = {
  for: 'environment',
  fields: LOG_FIELDS,
  needsOneOf: PARAMETERS,
  wide: {across: 'location', cells: [...PARAMETERS, 'minSeen', 'maxSeen'], split: splitPlaceHeading},
  bySight: logColumnsBySight,
  hasChannelRows: true,
  loggedPer: 'location',
  identity: ['limit', 'occurredAt', 'value'],
  prepare: prepareReadings,
  mappingObstacle: async (scope, mapping) => placeObstacle(await placesOf(scope), mapping),
  reconsider: reconsiderPlace,
  answersIn: (mapping) => (needsPlace(mapping) ? [[t('import.mapping.place'), mapping.place]] : []),

  isJudged: true,
  awaits: ({record, input}, key) => key === 'correctiveNote' && isOutOfRange(record) && !input.correctiveNote,
  review: (entries) => ({excursions: findExcursions(entries)}),
  previewObstacle(preview, answers) {
    const count = notesFor(preview, answers).filter((note) => !note).length;
    return count > 0 && {key: 'import.preview.notesNeeded', params: {count}};
  },
  complete: (preview, answers) =>
    new Map(
      notesFor(preview, answers).flatMap((correctiveNote, index) =>
        preview.excursions[index].entries
          .filter(({input}) => !input.correctiveNote)
          .map((entry) => [entry, {correctiveNote}]),
      ),
    ),
};

/** Limits that are written or headed as percentages are of humidity. */
function limitInput(input, {table}, {cells, columns}) {
  const written = ['min', 'max', 'range'].flatMap((key) =>
    columns[key] ? [table.headings, cells].map((line) => line[columns[key].index]) : [],
  );
  return {...(/%|\brh\b/i.test(written.join(' ')) && {parameter: 'humidity'}), ...input};
}

// Beside "Fridge", "Location" is only the room in which it stands.
const UNIT_FIRST = {preferred: ['Fridge', 'Fridge name', 'Fridge/Freezer', 'Refrigerator', 'Storage unit']};

const limits = {
  for: 'env_limit',
  columns: {location: UNIT_FIRST, min: {cell: limitCell}, max: {cell: limitCell}},
  inputOf: limitInput,
};

export const environmentImporters = [readings, limits];
