import {nameOf} from '../records/definitions/Describe';
import {inTimeOrder} from '../records/reading/Order';
import {ascending, groupBy} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {targetText} from './Wording';

const KINDS = {
  'calibration.calibration': 'calibration',
  'equipment_event.return_to_service': 'repair',
  'maintenance.performed': 'repair',
};

const bearsOnResults = ({type, values}) => type !== 'maintenance.performed' || values.partsReplaced;

async function deviceEvents({records}, device, period) {
  const found = device
    ? await records.find({of: Object.keys(KINDS), linkedTo: device, period, withoutLinks: true})
    : [];
  return found
    .filter((record) => record.values.device === device && bearsOnResults(record))
    .map((record) => ({
      kind: KINDS[record.type],
      occurredAt: record.occurredAt,
      record,
      detail: record.values.repair ?? record.values.partsReplaced,
    }));
}

/** The results that differ from the one before them in their series, among those that have a value at all. */
const changesIn = (results, valueOf) =>
  [...groupBy(results.filter(valueOf), ({subject}) => subject).values()].flatMap((own) =>
    own.filter((result, index) => index > 0 && valueOf(result) !== valueOf(own[index - 1])),
  );

const targetOf = ({values}) => targetText(values.mean, values.sd);

/** What may explain a shift in these results, oldest first: `[{kind, occurredAt, detail, record}]`. */
export async function chartEvents(scope, {series, lots, results, period}) {
  const lotOf = ({subject}) => lots.find(({id}) => id === subject);
  const isNew = (lot) =>
    !(lot.day < period.from || lot.day > period.to) &&
    lots.some(({subject, seq}) => subject === lot.subject && seq < lot.seq);
  const reagentChanges = groupBy(
    changesIn(results, ({values}) => values.reagentLot).sort(inTimeOrder),
    ({values}) => values.reagentLot,
  );
  const reagents = await scope.records.getMany([...reagentChanges.keys()], {withoutLinks: true});
  return [
    ...(await deviceEvents(scope, series.values.device, period)),
    ...lots
      .filter(isNew)
      .map((record) => ({kind: 'controlLot', occurredAt: record.occurredAt, record, detail: nameOf(record)})),
    ...reagents.map((record) => ({
      kind: 'reagentLot',
      occurredAt: reagentChanges.get(record.id)[0].occurredAt,
      record,
      detail: nameOf(record),
    })),
    ...changesIn(results, targetOf).map((result) => ({
      kind: 'target',
      occurredAt: result.occurredAt,
      record: lotOf(result),
      detail: joinParts(lotOf(result).values.level, targetOf(result)),
    })),
  ].sort((one, other) => ascending(one.occurredAt, other.occurredAt));
}
