export const RESULT = 'iqc.quantitative';

/** A series' results, without their links. */
export const resultsOf = ({records}, seriesId, filter) =>
  records.find({of: RESULT, subject: seriesId, withoutLinks: true, ...filter});

/** Where an instrument's results are read from a file. */
export const fileEntry = (device) => ({route: 'Import', params: {type: RESULT, given: {device}}});
