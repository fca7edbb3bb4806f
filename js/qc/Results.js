export const RESULT = 'iqc.quantitative';

/** A series' results, without their links. */
export const resultsOf = ({records}, seriesId, filter) =>
  records.find({of: RESULT, subject: seriesId, withoutLinks: true, ...filter});
