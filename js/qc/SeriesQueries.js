import {idsBySubjectStart} from '../records/reading/Stretches';
import {distinct} from '../utilities/Lists';
import {assayOf, sortSeries} from './Series';

/** Series with their links, but without today's standing, which only a row or a page shows. */
export const findLinkedSeries = async ({records}, filter) =>
  records.link(await records.find({of: 'qc_series', withoutLinks: true, ...filter}));

/** `{id, assay}` for every level and lot of these assays. A series' subject starts with its assay. */
export async function seriesOfAssays(scope, assays) {
  const found = await idsBySubjectStart(
    scope,
    'qc_series',
    distinct(assays).map((assay) => `${assay}|`),
  );
  return found.map(({id, start}) => ({id, assay: start.slice(0, -1)}));
}

/** The part of a filter for the series of a device or, given none, for those that have no instrument. */
export const onDevice = (deviceId) => (deviceId ? {linkedTo: deviceId} : {where: {device: null}});

/** Every level and lot of a series' analyte on its instrument, in order and without their links. */
export async function lotsOfAssay({records}, series) {
  const found = await records.find({of: 'qc_series', subjectStart: `${assayOf(series)}|`, withoutLinks: true});
  return sortSeries(found.filter((lot) => assayOf(lot) === assayOf(series)));
}
