import {findChoices} from '../records/LinkChoices';
import {mySectionFirst} from '../sections/Sections';
import {distinctById} from '../utilities/Lists';
import {sortSeries} from './Series';
import {lotsOfAssay, onDevice} from './SeriesQueries';

const inOrderOnce = (series) => sortSeries(distinctById(series));

const findInUse = ({records}, filter) => records.find({of: 'qc_series', inUse: true, withoutLinks: true, ...filter});

const findNewest = async ({records}) =>
  (await records.latestPerSubject('qc_series', {withoutLinks: true})).filter(({values}) => !values.group);

/** Every lot of a series' analyte or, with no such series, of the first analyte in the operator's section. */
async function lotsShown(scope, id) {
  const shown =
    (id && (await scope.records.get(id, {withoutLinks: true}))) ||
    (await findChoices(scope, {to: 'qc_series'}, {}, '', 1))[0] ||
    sortSeries(await findNewest(scope))[0];
  return shown ? lotsOfAssay(scope, shown) : [];
}

/** Those lots, and the newest and the unended lots of every other analyte. */
export async function seriesAround(scope, id) {
  const all = [...(await findInUse(scope)), ...(await findNewest(scope)), ...(await lotsShown(scope, id))];
  return mySectionFirst(scope, await scope.records.link(inOrderOnce(all)));
}

/** `{shown, nearby}`: the series to chart, and its analyte's lots with what else is in use on its instrument. */
export async function seriesNear(scope, id) {
  const lots = await lotsShown(scope, id);
  const shown = lots.find((lot) => lot.id === id) ?? lots[0];
  return {
    shown,
    nearby: shown ? inOrderOnce([...(await findInUse(scope, onDevice(shown.values.device))), ...lots]) : [],
  };
}
