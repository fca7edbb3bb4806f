import {t} from '../../locale/Locale';
import {selectAttachments} from '../../records/attachments/AttachmentQueries';
import {RuleError} from '../../utilities/Errors';

const PLAN = {of: 'floor_plan', withoutLinks: true};

const asFraction = (share) => Math.min(1, Math.max(0, share)).toFixed(4);

/** Where a device stands, as fractions `{x, y}` of the plan's width and height. Retired equipment has left the map. */
export const pinOf = ({values: {mapX, mapY, status}}) =>
  mapX && status !== 'retired' ? {x: Number(mapX), y: Number(mapY)} : undefined;

/** `lab.map` */
export const createDepartmentMap = (lab) => ({
  /** The floor plan's picture, or null. */
  plan: () =>
    lab.read(async (scope) => {
      const plan = await scope.records.latest(PLAN);
      return (plan && (await selectAttachments(scope, plan.id))[0]) ?? null;
    }),

  /** Makes a picked file the floor plan. Pins keep their places. */
  setPlan: (picture) =>
    lab.write(async (scope) => {
      if (!picture.mime.startsWith('image/')) {
        throw new RuleError('equipment.map.notAPicture', {name: picture.name});
      }
      const plan = await scope.records.latest(PLAN);
      const input = {attachments: [picture]};
      return plan ? scope.update(plan.id, input) : scope.add(PLAN.of, input);
    }),

  /** The equipment that can stand on the map. */
  devices: () => lab.records.find({of: 'equipment', state: ['in_use', 'out_of_service'], oldestFirst: true}),

  pin: (deviceId, {x, y}) =>
    lab.write((scope) =>
      scope.amend(deviceId, {mapX: asFraction(x), mapY: asFraction(y)}, {reason: t('equipment.map.pinned')}),
    ),

  unpin: (deviceId) =>
    lab.write((scope) => scope.amend(deviceId, {mapX: null, mapY: null}, {reason: t('equipment.map.unpinned')})),
});
