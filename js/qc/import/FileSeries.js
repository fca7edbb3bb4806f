import {questionIdOf} from '../../import/Names';
import {givenValues} from '../../import/reader/Mapping';
import {distinct} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';
import {findLinkedSeries} from '../SeriesQueries';

/** The instruments that run the tests which a file names, if each test is known by its name or by an earlier answer. */
async function instrumentsOfTests({records}, mapping, rows, from) {
  const field = mapping.format.fieldsByKey.analyte;
  const given = givenValues(mapping).analyte;
  const starts = distinct(rows.map(({values}) => values.analyte ?? given))
    .filter(Boolean)
    .map((name) => [`${sameNameKey(name)}|`, mapping.matches?.[questionIdOf({field, name})]].filter(Boolean));
  const newest = await records.latestPerSubject('qc_series', {starts: starts.flat(), withoutLinks: true});
  const found = newest.filter(({values}) => !values.group);
  const isKnown = (start) => found.some(({subject, values}) => subject.startsWith(start) && !(values.endedOn < from));
  const devices = distinct(found.map(({values}) => values.device));
  return starts.every((ways) => ways.some(isKnown)) && devices.every(Boolean) ? devices : undefined;
}

/** The series that a file's rows could be of, since a day. The whole lab's are read only if some row could be of any. */
export async function seriesForFile(scope, mapping, rows, from) {
  const linkedTo = mapping.columns.device
    ? undefined
    : (givenValues(mapping).device ?? (await instrumentsOfTests(scope, mapping, rows, from)));
  return findLinkedSeries(scope, {linkedTo, notOver: {endedOn: from}});
}
