import {features} from './Features';
import {createAttachments, sweepFiles} from './records/attachments/Attachments';
import {createDrafts} from './records/Drafts';
import {createEvidence} from './records/evidence/Evidence';
import {createHistory} from './records/history/History';
import {openLabStore} from './records/LabStore';
import {createOperators} from './records/operators/Operators';
import {behindPins} from './records/pins/PinGate';
import {readOnlyParts} from './records/ReadOnly';
import {createRecords} from './records/Records';
import {createScopes, indexRules} from './records/Scopes';
import {createSettings} from './records/Settings';
import {isReindexDue, reindexFeatures, reindexRecords} from './records/writing/Reindex';
import {collectPlanners} from './schedules/Planning';
import {DATABASE_PATH, openDatabase} from './store/Database';
import {beginLastStage} from './utilities/Jobs';
import {sweepCache} from './utilities/LentFiles';

const services = [
  ['records', createRecords],
  ['attachments', createAttachments],
  ['drafts', createDrafts],
  ['evidence', createEvidence],
  ['history', createHistory],
  ['operators', createOperators],
  ['settings', createSettings],
  ...features.flatMap((feature) => Object.entries(feature.services ?? {})),
];

const rules = indexRules(features.flatMap((feature) => feature.rules ?? []));
const planners = collectPlanners(features);

function assemble(parts, access) {
  const {device, store, session, refresh, readOnly = false} = parts;
  const lab = {device, store, session, refresh, readOnly, ...access};
  for (const [name, create] of services) {
    lab[name] = create(lab, features);
  }
  return lab;
}

/**
 * Opens the lab on a device: the one door to its data for screens, importers, tests and benchmarks.
 * `lab.inspector` is the same lab, except that it refuses every write and withholds private detail. `job` hears of
 * the migration and the reindex that the first launch after an update may need.
 */
export async function openLab(device, job) {
  // Tidying up is tried again at the next launch, and must never keep a lab from its records.
  await Promise.allSettled([sweepCache(device)]);
  for (const feature of features) {
    await feature.beforeOpen?.(device);
  }
  const database = await openDatabase(device, DATABASE_PATH, () => beginLastStage(job, 'reindexing'));
  try {
    await database.exclusive((sql) => reindexRecords({sql}, job));
    const parts = {device, database, ...(await openLabStore(device, database))};
    const access = behindPins(parts, createScopes({...parts, rules, planners, readOnly: false}));
    const limited = {...readOnlyParts({...parts, session: access.session}), readOnly: true};
    const inspector = assemble(limited, createScopes({...limited, rules, planners}));
    const lab = Object.assign(assemble(parts, access), {database, inspector});
    lab.inspector.inspector = lab.inspector;
    lab.reindexFeatures = (scope) => reindexFeatures(scope, features);
    if (await isReindexDue(database)) {
      await lab.write(lab.reindexFeatures, {quiet: true});
    }

    await Promise.allSettled([lab.read(sweepFiles)]);
    const stops = [];
    for (const feature of features) {
      stops.push(await feature.start?.(lab));
    }
    lab.close = async () => {
      await Promise.all(stops.map((stop) => stop?.()));
      await database.close();
    };
    return lab;
  } catch (error) {
    await database.close();
    throw error;
  }
}
