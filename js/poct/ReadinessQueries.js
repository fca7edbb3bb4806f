import {latestAuthorizations} from '../people/Authorizations';
import {mayPerform} from '../people/Standing';
import {isInactive} from '../records/Values';
import {addDays, earliest, latest} from '../utilities/Dates';
import {judgeReadiness} from './Readiness';

const newestFirst = (a, b) => new Date(b.occurredAt) - new Date(a.occurredAt) || b.seq - a.seq;

/** Newest first: the device's last result of any kind, and the last of each series and qualitative test in use. */
function latestQcOf(device, latestResults) {
  return latestResults
    .filter(({values, links}) => (values.device ?? links.series?.values.device) === device.id)
    .filter(({links: {series}}, index) => index === 0 || !series || !isInactive(series));
}

/** Control lots pile up over the years. Of the ended ones, only the last and those of this cycle can matter. */
async function recentSeries({records, today}, device) {
  const series = await records.find({of: 'qc_series', linkedTo: device.id, bare: true});
  const since = earliest(
    addDays(today, -device.values.qcCycleDays),
    latest(...series.map(({values}) => values.endedOn)),
  );
  return series.filter((one) => !isInactive(one) || one.values.endedOn >= since);
}

async function rowOf(scope, device, qualitative, granted) {
  const series = await recentSeries(scope, device);
  const quantitative = await Promise.all(
    series.map(({id}) => scope.records.latest({of: 'iqc.quantitative', subject: id})),
  );
  const latestQc = latestQcOf(device, [...quantitative.filter(Boolean), ...qualitative].sort(newestFirst));
  const authorizations = granted.filter((authorization) => mayPerform(authorization, device));
  return {
    ...judgeReadiness({device, latestQc, authorizations}, scope.today),
    seriesIds: series.filter((one) => !isInactive(one)).map(({id}) => id),
  };
}

/** One row for each POCT device that is not retired. `seriesIds` are its QC series in use. */
export async function readinessRows(scope) {
  const devices = await scope.records.find({
    of: 'equipment',
    state: ['in_use', 'out_of_service'],
    where: {isPoct: true},
    oldestFirst: true,
  });
  if (devices.length === 0) {
    return [];
  }
  const qualitative = await scope.records.latestPerSubject('iqc.qualitative');
  const granted = await latestAuthorizations(scope, scope.today);
  return Promise.all(devices.map((device) => rowOf(scope, device, qualitative, granted)));
}
