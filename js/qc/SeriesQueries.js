/** Series with their links, but without today's standing, which only a row or a page shows. */
export const findLinkedSeries = async ({records}, filter) =>
  records.link(await records.find({of: 'qc_series', withoutLinks: true, ...filter}));
