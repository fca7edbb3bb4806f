import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {ItemCard} from '../controls/ItemCard';
import {formatDay} from '../locale/Formats';
import {t, translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {textOf} from '../records/definitions/Describe';
import {recordsOn} from '../records/history/AsItWas';
import {isSame} from '../records/writing/Changes';
import {useLab, useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {addDays} from '../utilities/Dates';
import {RuleError} from '../utilities/Errors';
import {useDayPicker} from './DayPicker';

/** `[{until, lines}]`, newest first: what each earlier period said that the next one did not. */
async function earlierValuesOf(scope, record) {
  const {periods = []} = record.values;
  const earlier = [];
  for (const [index, next] of periods.slice(1).entries()) {
    const until = addDays(next.from, -1);
    const [then] = await recordsOn(scope, [record], until);
    const lineOf = ({key, label}) =>
      t('corrections.earlier.value', {
        label: translateDefinition(label),
        value: textOf(then, key) || t('corrections.blank'),
      });
    const changed = typeOf(record.type).fields.filter(
      ({key, dated}) => dated && !isSame(periods[index][key], next[key]),
    );
    earlier.unshift({until, lines: changed.map(lineOf)});
  }
  return earlier;
}

const readEarlier = (lab, id) =>
  lab.read(async (scope) => earlierValuesOf(scope, await scope.records.get(id, {deleted: true})));

const hasEarlier = ({values}) => values.periods?.length > 1;

function EarlierBoard({record}) {
  const {records} = useLab();
  const readOnly = useReadOnly();
  const {attempt, toast} = useFeedback();
  const earlier = useLabQuery(readEarlier, [record.id]);

  async function backDate(appliesFrom) {
    const {from} = record.values.periods.at(-1);
    if (appliesFrom >= from) {
      throw new RuleError('corrections.earlier.notEarlier', {day: formatDay(from)});
    }
    await records.update(record.id, {appliesFrom});
    toast(t('common.saved'));
  }

  const {picker, open} = useDayPicker((day) => attempt(() => backDate(day)));
  return (
    <Board title={t('corrections.earlier.title')}>
      {earlier?.map(({until, lines}) => (
        <ItemCard
          key={until}
          title={t('corrections.earlier.until', {day: formatDay(until)})}
          subtitle={lines.join('\n')}
        />
      ))}
      {!readOnly && (
        <Button kind="text" icon="calendar-outline" label={t('corrections.earlier.backDate')} onPress={open} />
      )}
      {picker}
    </Board>
  );
}

/** What a register said before each change, if it has had any. */
export const EarlierValues = ({record}) => hasEarlier(record) && <EarlierBoard record={record} />;

EarlierValues.readAhead = ({read}, {record}) => hasEarlier(record) && read(readEarlier, [record.id]);
