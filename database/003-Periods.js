import {addDays, dayOf, distinct, groupBy} from './Frozen';

// What a register said on an earlier day used to be read from the audit log. This turns those edits into periods.

export const NEWLY_DATED = {
  equipment: [
    'assetNo',
    'name',
    'location',
    'calibIntervalDays',
    'lastCalibDate',
    'maintIntervalDays',
    'lastMaintDate',
    'isPoct',
    'qcCycleDays',
    'sop',
    'softwareVersion',
    'serviceProvider',
  ],
  'maintenance.plan': ['title', 'frequency', 'steps', 'closedDays'],
  test_menu: [
    'name',
    'section',
    'specimenType',
    'method',
    'unit',
    'device',
    'sop',
    'accredited',
    'container',
    'stabilityHours',
    'referralLab',
    'tatRoutineMin',
    'tatUrgentMin',
    'criticalLimits',
  ],
  'reagent.lot': ['test', 'storage'],
  'indicator.definition': ['name', 'dataSource', 'objective'],
  'supplier.provider': ['name', 'supplies', 'approval', 'accreditationNo', 'contact'],
  'personnel.profile': ['jobTitle', 'section', 'qualification', 'licenceNo', 'jobDescription'],
  env_limit: ['location', 'thermometer'],
  qc_series: ['test'],
};

// A value that was filled in later was taken to have held all along, except that an interval counted from that day.
const COUNTED_FROM_FILLING = ['calibIntervalDays', 'maintIntervalDays'];

async function editsByEntity(sql, entity) {
  const rows = await sql(
    `SELECT entity_id, at, diff FROM audit WHERE action IN ('update', 'state_change') AND entity = ? ORDER BY seq DESC`,
    [entity],
  );
  const edits = rows.map((row) => ({id: row.entity_id, day: dayOf(row.at), diff: JSON.parse(row.diff ?? '{}')}));
  return groupBy(edits, (edit) => edit.id);
}

/** Undoes `edits`, newest first, from the `present` values, and lays the result over the periods already `kept`. */
function periodsFrom(present, edits, kept) {
  const [start] = [kept[0].from, ...edits.map(({day}) => addDays(day, -1))].sort();
  const days = distinct([start, ...kept.map(({from}) => from), ...edits.map(({day}) => day)]).sort();
  const periods = days.map((from) => {
    const period = {...(kept.findLast((one) => one.from <= from) ?? kept[0]), from, ...present};
    for (const [key, [old]] of edits.filter(({day}) => day > from).flatMap(({diff}) => Object.entries(diff))) {
      if (key in present && (old !== null || COUNTED_FROM_FILLING.includes(key))) {
        period[key] = old;
      }
    }
    return period;
  });
  const said = periods.map((period) => JSON.stringify({...period, from: null}));
  return periods.filter((_, index) => said[index] !== said[index - 1]);
}

async function dateRegisters({sql}) {
  for (const [type, keys] of Object.entries(NEWLY_DATED)) {
    const editsOf = await editsByEntity(sql, type);
    const rows = await sql('SELECT seq, id, day, data FROM record WHERE type = ? AND deleted_at IS NULL', [type]);
    const dated = rows.map(({seq, id, day, data}) => {
      const values = JSON.parse(data);
      const present = Object.fromEntries(keys.map((key) => [key, values[key] ?? null]));
      // What was replaced on a record's first day never held for a whole day: it was a slip.
      const edits = (editsOf.get(id) ?? []).filter((edit) => edit.day > day);
      return [seq, periodsFrom(present, edits, values.periods ?? [{from: day}])];
    });
    await sql(
      `UPDATE record SET data = json_set(data, '$.periods', dated.value -> 1)
      FROM json_each(?) AS dated WHERE seq = dated.value ->> 0`,
      [JSON.stringify(dated)],
    );
  }
}

async function dateOperators({sql}) {
  const editsOf = await editsByEntity(sql, 'operator');
  for (const {id, active} of await sql('SELECT id, active FROM operator')) {
    // Someone who was deactivated was still active for part of that day.
    const edits = (editsOf.get(id) ?? [])
      .filter(({diff}) => diff.active)
      .map(({day, diff}) => ({day: diff.active[1] ? day : addDays(day, 1), diff}))
      .filter(({day}, index, all) => !(all[index - 1]?.day < day) && !(all[index + 1]?.day > day));
    const periods = periodsFrom({active: active === 1}, edits, [{from: '1970-01-01'}]);
    await sql('UPDATE operator SET periods = ? WHERE id = ?', [JSON.stringify(periods), id]);
  }
}

// A QC series used to keep the reason for a correction in a field of its own.
const REASONS_OF_SERIES = [
  `UPDATE audit SET reason = diff ->> '$.correction[1]' WHERE action = 'update' AND entity = 'qc_series' AND reason IS NULL`,
  `UPDATE record SET data = json_remove(data, '$.correction') WHERE type = 'qc_series' AND deleted_at IS NULL`,
];

export const datedPeriods = [
  ...REASONS_OF_SERIES,
  'ALTER TABLE operator ADD COLUMN periods TEXT',
  dateOperators,
  dateRegisters,
];
