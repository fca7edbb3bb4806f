import {addSample} from '../support/Samples';
import {at, pickFile} from '../support/TestLab';
import {csvRows} from './Reading';

export const MARCH = {from: '2026-03-01', to: '2026-03-31'};

export const addFridge = (lab, given) =>
  lab.records.add('env_limit', {
    location: 'Fridge 1',
    parameter: 'temperature',
    min: '2',
    max: '8',
    occurredAt: at('2026-02-01', '00:00'),
    ...given,
  });

/** A logger's readings from 1 February, ten minutes apart. The note of each is its number. */
export const logReadings = (lab, limit, count) =>
  lab.records.addMany(
    'environment',
    Array.from({length: count}, (_, n) => ({
      limit: limit.id,
      value: String(3 + (n % 4)),
      note: `No${n + 1}`,
      occurredAt: new Date(new Date(at('2026-02-01', '00:00')).getTime() + n * 600000).toISOString(),
    })),
  );

export const SECRETS = /Rita|hepatitis|Restricted|sharps|serology|14:37/i;

/** A health record and an exposure, whose every detail matches SECRETS. */
export async function addPrivateRecords(lab) {
  const rita = await lab.operators.save({name: 'Rita Silva'});
  const given = {person: rita.id, operatorId: rita.id, note: 'Hepatitis B', occurredAt: at('2026-03-02', '14:37')};
  const attachments = [await pickFile(lab, {name: 'serology.pdf', bytes: 'hepatitis titre'})];
  await addSample(lab, 'personnel.health', {...given, fitness: 'restricted', attachments});
  await addSample(lab, 'incident.exposure', {...given, route: 'sharps', description: 'Hepatitis source'});
  return rita;
}

export const exportedCsv = async (lab, filter) =>
  csvRows(await lab.device.files.readAll((await lab.reports.csv({title: 'List', filter})).path));

/** The page that went to the printer. */
export async function printed(lab, sheet, params) {
  await lab.reports.pdf(sheet, params);
  return lab.device.printer.printed.at(-1).html;
}

/** A job that is cancelled as soon as it has made some progress. */
export function cancelledJob() {
  const controller = new AbortController();
  return {signal: controller.signal, onProgress: ({fraction}) => fraction > 0 && controller.abort()};
}
