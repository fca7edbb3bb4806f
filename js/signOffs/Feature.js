import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {nameOf, nounOf, textOf} from '../records/definitions/Describe';
import {isSignedOff} from '../records/definitions/SignOff';
import {earliest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {COVERED_TYPES, noteChanges, noteEarlierChanges} from './Coverage';
import {createSignOffs, SIGNED_TYPES, signOffRules} from './Signing';

const startOf = ({values, day}) => values.month ?? day;

const standsInFor = (record) => (other) =>
  isSignedOff(other) &&
  !other.values.changedOn &&
  other.subject === record.subject &&
  other.values.month === record.values.month &&
  other.day >= startOf(record);

const task = {
  title: () => t('signOffs.signAgain'),
  names: ({record}) =>
    distinct([nounOf(record), nameOf(record), typeOf(record.type).fieldsByKey.month && textOf(record, 'month')]),
  entry: ([{record}]) => ({open: record}),
};

/** What was withdrawn or has changed is due until it is signed again, or another sign-off stands in for it. */
const planner = {
  taskOf: () => task,
  tracksOf: Object.fromEntries(SIGNED_TYPES.map((type) => [type, () => type])),
  everyTrack: async () => SIGNED_TYPES,

  async plan({records}, types) {
    const plans = [];
    for (const type of types) {
      const find = (filter) => records.find({of: type, withoutLinks: true, ...filter});
      const unsettled = await find({state: ['withdrawn', 'changed']});
      const subject = unsettled.every((one) => one.subject) ? unsettled.map((one) => one.subject) : undefined;
      const others =
        unsettled.length > 0 ? await find({subject, period: {from: earliest(...unsettled.map(startOf))}}) : [];
      for (const record of unsettled.filter((one) => !others.some(standsInFor(one)))) {
        const {id, values} = record;
        plans.push({
          track: type,
          sourceType: 'sign_off',
          sourceId: id,
          part: id,
          type,
          record,
          dueDate: values.dueAgainOn,
        });
      }
    }
    return plans;
  },
};

export const signOffsFeature = {
  rules: [signOffRules, {for: COVERED_TYPES, afterWrite: noteChanges}],
  planners: {signOffs: planner},
  services: {signOffs: createSignOffs},
  reindex: noteEarlierChanges,
};
