import {idsBySubjectStart} from '../records/reading/Stretches';
import {distinct} from '../utilities/Lists';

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
