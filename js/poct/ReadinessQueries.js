import {latestAuthorizations} from '../people/Authorizations';
import {mayPerform} from '../people/Standing';
import {isInactive} from '../records/definitions/Values';
import {inTimeOrder} from '../records/reading/Order';
import {judgeReadiness} from './Readiness';

/** Newest first: the device's last result of any kind, and the last of each series and qualitative test in use. */
function latestQcOf(device, latestResults) {
  return latestResults
    .filter(({values, links}) => (values.device ?? links.series?.values.device) === device.id)
    .filter(({links: {series}}, index) => index === 0 || !series || !isInactive(series));
}

const QUANTITATIVE = {of: 'iqc.quantitative', withoutLinks: true};

async function rowOf({records, today}, device, {seriesInUse, qualitative, granted}) {
  const seriesIds = seriesInUse.filter(({values}) => values.device === device.id).map(({id}) => id);
  // Results are filed by device, which finds its last one even if that lot has ended.
  const filters = [{filingKeys: [device.id]}, ...seriesIds.map((subject) => ({subject}))];
  const [last, ...ofSeries] = await Promise.all(filters.map((filter) => records.latest({...QUANTITATIVE, ...filter})));
  const quantitative = await records.link([last, ...ofSeries.filter((one) => one?.id !== last?.id)].filter(Boolean));
  const latestQc = latestQcOf(device, [...quantitative, ...qualitative].sort(inTimeOrder).reverse());
  const authorizations = granted.filter((authorization) => mayPerform(authorization, device));
  return {...judgeReadiness({device, latestQc, authorizations}, today), seriesIds};
}

/** Those of people who have left matter only to a device for which nobody on the staff has one. */
async function authorizationsFor(scope, devices) {
  const ofStaff = await latestAuthorizations(scope, scope.today, {staffOnly: true});
  const isCovered = (device) => ofStaff.some((authorization) => mayPerform(authorization, device));
  return devices.every(isCovered) ? ofStaff : latestAuthorizations(scope, scope.today);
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
  const seriesInUse = await scope.records.find({of: 'qc_series', inUse: true, withoutLinks: true});
  const granted = await authorizationsFor(scope, devices);
  return Promise.all(devices.map((device) => rowOf(scope, device, {seriesInUse, qualitative, granted})));
}
