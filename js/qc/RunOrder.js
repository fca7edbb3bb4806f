import {readMeta, writeMeta} from '../store/Meta';
import {distinct} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {inLevelOrder, sortSeries} from './Series';
import {findLinkedSeries, onDevice} from './SeriesQueries';

const metaKeyOf = (deviceId) => `qcRunOrder ${deviceId ?? ''}`;

export const analyteKeyOf = ({values}) => sameNameKey(values.analyte);

/** An instrument's `{analytes, byLevel}`. It names no series, so it outlasts a change of lot. */
export const readRunOrder = async (scope, deviceId) =>
  (await readMeta(scope, metaKeyOf(deviceId))) ?? {analytes: [], byLevel: false};

export const saveRunOrder = (scope, deviceId, {analytes, byLevel}) =>
  writeMeta(scope, metaKeyOf(deviceId), {analytes: analytes.map(sameNameKey), byLevel});

/** Series as their instrument prints them. Analytes that the order does not name come last. */
export function inPrintedOrder(series, {analytes, byLevel}) {
  const sorted = sortSeries(series);
  const places = new Map(distinct([...analytes, ...sorted.map(analyteKeyOf)]).map((key, place) => [key, place]));
  const placeOf = (one) => places.get(analyteKeyOf(one));
  return sorted.sort((one, other) => (byLevel && inLevelOrder(one, other)) || placeOf(one) - placeOf(other));
}

/** The series in use on a device, analyte by analyte. Given no device, those that have no instrument. */
export async function seriesOnDevice(scope, deviceId) {
  return inPrintedOrder(await findLinkedSeries(scope, {inUse: true, ...onDevice(deviceId)}), {
    ...(await readRunOrder(scope, deviceId)),
    byLevel: false,
  });
}
