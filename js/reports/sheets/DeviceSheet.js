import {deviceForShowing} from '../../equipment/LastDone';
import {t, translateDefinition} from '../../locale/Locale';
import {correctionNoteOf} from '../../records/definitions/Corrected';
import {categoryOf} from '../../records/definitions/Definitions';
import {chipOf} from '../../records/definitions/Describe';
import {problemDate, problemTitle} from '../../standing/Problems';
import {joinParts} from '../../utilities/Text';
import {detailsOf, recordTable} from '../page/RecordTable';
import {printableList} from '../Paging';

const HISTORY = ['equipment_event', 'calibration', 'maintenance'];

export const historyFilter = (deviceId, period) => ({of: HISTORY, linkedTo: deviceId, period});

export async function deviceSheet(lab, {deviceId, period}) {
  const device = await lab.read((scope) => deviceForShowing(scope, deviceId));
  const problems = await lab.standing.of(deviceId);
  const {name} = device.values;
  const {records} = await printableList(lab, historyFilter(deviceId, period));
  return {
    title: t('reports.device.title', {name}),
    period,
    blocks: [
      {
        heading: t('reports.device.register'),
        facts: [{label: t('reports.columns.state'), value: chipOf(device).label}, ...detailsOf(device)],
        notes: [
          ...problems.map((problem) => joinParts(problemTitle(problem), problemDate(problem))),
          correctionNoteOf(device),
        ],
      },
      ...HISTORY.map((category) => ({
        heading: translateDefinition(categoryOf(category).title),
        empty: t('reports.none'),
        ...recordTable(
          records.filter((record) => record.category === category),
          {within: name},
        ),
      })),
    ],
  };
}
