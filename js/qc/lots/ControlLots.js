import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {selectByValue} from '../../records/reading/RecordQueries';
import {assess} from '../../records/writing/Assess';
import {inNobodysName} from '../../records/writing/RecordWriter';
import {earliest} from '../../utilities/Dates';
import {refuseProblems} from '../../utilities/Errors';
import {ascending, byName, distinct, groupBy} from '../../utilities/Lists';
import {seriesOnDevice} from '../RunOrder';
import {lotKeyOf, setUpOf, sortSeries} from '../Series';

// A group's series stand for its devices' copies.
const seriesInUse = ({records}, filter) => records.find({of: 'qc_series', inUse: true, asListed: true, ...filter});

/**
 * The control lots in use on a device, as `{key, lot, series, isSucceeded}`. `series` are all that use the lot, on any
 * device. It `isSucceeded` when each of them has a newer lot running beside it.
 */
export async function lotsOnDevice(scope, deviceId) {
  const all = sortSeries(await seriesInUse(scope));
  const own = new Set((await seriesOnDevice(scope, deviceId)).map(lotKeyOf));
  const byControl = groupBy(all, ({subject}) => subject);
  const hasNewer = ({subject, seq}) => byControl.get(subject).some((other) => other.seq > seq);
  return [...groupBy(all, lotKeyOf)]
    .filter(([key]) => own.has(key))
    .map(([key, series]) => ({key, lot: series[0].values.lot, series, isSucceeded: series.every(hasNewer)}))
    .sort((one, other) => byName(one.lot, other.lot));
}

export const endSeries = (scope, series) =>
  scope.together(async () => {
    for (const {id} of series) {
      await scope.update(id, {endedOn: scope.today});
    }
  });

/**
 * Starts a series on a new lot for each of `rows`, `[{series, lot, lotExpiry, targetMean, targetSd}]`, and ends the old
 * ones unless they are to run `sideBySide`. A refusal's `problems` are keyed by `<series id> <field key>`.
 */
export async function replaceLots(scope, rows, {sideBySide} = {}) {
  const inputs = rows.map(({series, ...values}) => ({...setUpOf(series), ...values}));
  const entries = await assess(scope, typeOf('qc_series'), inputs);
  const problemsOf = ({problems}, index) =>
    Object.entries(problems).map(([key, problem]) => [`${rows[index].series.id} ${key}`, problem]);
  refuseProblems(Object.fromEntries(entries.flatMap(problemsOf)));
  const added = await scope.addAssessed('qc_series', entries, {});
  await endSeries(scope, sideBySide ? [] : rows.map(({series}) => series));
  return added;
}

const trackOf = (series) => series.values.lotExpiry && lotKeyOf(series);

const isRelabelled = ({diff}) => diff?.lot || diff?.lotExpiry;

const comesIntoUse = ({before, after}) => !before || (before.values.endedOn && !after.values.endedOn);

const expiryAmong = (series) => earliest(...series.map(({values}) => values.lotExpiry));

const giveExpiry = ({amend}, id, lotExpiry) =>
  amend(id, {lotExpiry, sharesExpiry: lotExpiry && true}, {reason: t('qc.lots.sharedExpiry')});

async function shareExpiry(scope, changes) {
  const bearing = changes.filter(
    (change) => change.after && !change.after.values.master && (comesIntoUse(change) || isRelabelled(change)),
  );
  if (bearing.length === 0) {
    return;
  }
  // A name such as "L1" may have served an earlier lot.
  const notOver = {endedOn: earliest(...bearing.map(({after}) => after.day))};
  const changed = groupBy(bearing, ({after}) => lotKeyOf(after));
  const isChanged = (lot) => changed.has(lotKeyOf({values: {lot}}));
  const byLot = groupBy(
    await selectByValue(scope, {of: 'qc_series', notOver, asListed: true}, 'lot', isChanged),
    lotKeyOf,
  );
  for (const [key, own] of changed) {
    const series = byLot.get(key) ?? [];
    const follows = ({values}) => values.sharesExpiry || !values.lotExpiry;
    const wasTyped = own.some((change) => isRelabelled(change) && !change.after.values.sharesExpiry);
    const lotExpiry =
      expiryAmong(series.filter((one) => !follows(one))) ?? (wasTyped ? undefined : expiryAmong(series));
    for (const {id} of series.filter((one) => follows(one) && one.values.lotExpiry !== lotExpiry)) {
      await giveExpiry(scope, id, lotExpiry);
    }
  }
}

/** An expiry is the lot's. A series that was given none takes that of the lot's others, until it gets its own. */
export const expiryRules = {
  for: 'qc_series',
  derive: (scope, {values}, previous) => (previous?.values.lotExpiry === values.lotExpiry ? {} : {sharesExpiry: null}),
  afterWrite: shareExpiry,
};

/** Series in use that were stored without their lot's expiry take it now. */
export async function shareEarlierExpiries(scope) {
  const unsigned = inNobodysName(scope);
  for (const series of groupBy(await seriesInUse(scope, {withoutLinks: true}), lotKeyOf).values()) {
    const lotExpiry = expiryAmong(series);
    for (const {id} of series.filter(({values}) => lotExpiry && !values.lotExpiry)) {
      await giveExpiry(unsigned, id, lotExpiry);
    }
  }
}

const task = {
  title: () => t('qc.lots.expires'),
  names: ({record}) => [t('qc.lot', record.values), record.values.level],
  entry: ([{record}]) => ({route: 'QcLots', params: {deviceId: record.values.device}}),
  expires: true,
};

const expiring = async (scope) =>
  (await seriesInUse(scope, {asListed: false, withoutLinks: true, oldestFirst: true})).filter(trackOf);

/** One track for each control lot, which falls due once, on the earliest expiry that its series in use give. */
export const controlLots = {
  taskOf: () => task,
  tracksOf: {qc_series: trackOf},
  everyTrack: async (scope) => distinct((await expiring(scope)).map(trackOf)),

  async plan(scope, tracks) {
    const series = (await expiring(scope)).sort((one, other) =>
      ascending(one.values.lotExpiry, other.values.lotExpiry),
    );
    return [...groupBy(series, trackOf)]
      .filter(([track]) => tracks.includes(track))
      .map(([track, [record]]) => ({
        track,
        sourceType: 'control_lot',
        sourceId: record.id,
        type: 'qc_series',
        record,
        dueDate: record.values.lotExpiry,
      }));
  },
};
