import {LIST} from '../../store/Sql';
import {typeOf} from '../definitions/Definitions';
import {armsOf} from './RecordQueries';

// Who may read a health or exposure record. `scope.viewer` is `{operatorId, shownIds}`: who has the phone, and what they
// have asked to be shown. An inspector reads none, and a write has no viewer, so that its rules see true values.

const REVEALING_FILTERS = ['linkedTo', 'subject', 'state', 'where', 'notOver', 'query'];

const OPEN_TO_VIEWER = `(record.data ->> 'person' = ? OR record.operator_id = ? OR record.id IN ${LIST} OR EXISTS (
  SELECT 1 FROM audit AS creation INDEXED BY audit_by_entity
  WHERE creation.entity_id = record.id AND creation.action = 'create' AND creation.operator_id = ?
))`;

/** `[condition, ...params]`, which holds for the private rows of `record` that a viewer may read. */
function openTo({operatorId = '', shownIds}) {
  return [OPEN_TO_VIEWER, operatorId, operatorId, JSON.stringify(shownIds), operatorId];
}

async function openAmong({sql, viewer}, ids) {
  const [isOpen, ...params] = openTo(viewer);
  const rows = await sql(`SELECT id FROM record WHERE id IN ${LIST} AND ${isOpen}`, [JSON.stringify(ids), ...params]);
  return rows.map(({id}) => id);
}

const mayBeCovered = (scope, {type}) => (scope.readOnly || scope.viewer) && typeOf(type).private;

const withheld = (row) => ({
  ...row,
  values: {},
  subject: null,
  operatorId: null,
  deleteReason: null,
  corrected: null,
  withheld: true,
});

/** These rows, with only the kind and date left of those that the scope may not read. */
export async function cover(scope, rows) {
  const ids = rows.filter((row) => mayBeCovered(scope, row)).map((row) => row.id);
  if (ids.length === 0) {
    return rows;
  }
  const open = new Set(scope.readOnly ? [] : await openAmong(scope, ids));
  return rows.map((row) => (mayBeCovered(scope, row) && !open.has(row.id) ? withheld(row) : row));
}

/** Whether finding a covered record by this filter would give away its person, its state or one of its words. */
export const leavesOutCovered = (filter, arm) =>
  Boolean(typeOf(arm.type).private) && REVEALING_FILTERS.some((key) => arm[key] || filter[key]);

/** The filter, kept from finding a covered record by anything but its kind and date. */
export function discreet(scope, filter) {
  const narrowed = (arm) => (scope.readOnly ? [] : {...arm, only: openTo(scope.viewer)});
  const isRevealing = (arm) => mayBeCovered(scope, arm) && leavesOutCovered(filter, arm);
  return {...filter, arms: armsOf(filter).flatMap((arm) => (isRevealing(arm) ? narrowed(arm) : arm))};
}
