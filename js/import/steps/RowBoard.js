import {StyleSheet, View} from 'react-native';
import {Board} from '../../controls/Board';
import {Card} from '../../controls/Card';
import {Chip} from '../../controls/Chip';
import {Text} from '../../controls/Text';
import {t, translateDefinition} from '../../locale/Locale';
import {chipOf} from '../../records/definitions/Describe';
import {space} from '../../theme/Theme';
import {joinParts} from '../../utilities/Text';
import {labelOf, valueText} from '../reader/Formats';

export const ROWS_SHOWN = 20;

function chipFor({reasons, isWaiting, records = []}) {
  if (reasons.length > 0) {
    return isWaiting
      ? {tone: 'todo', label: t('import.rowStates.waiting')}
      : {tone: 'problem', label: t('import.rowStates.rejected')};
  }
  const flagged = records.map(chipOf).find((chip) => ['problem', 'warning'].includes(chip?.tone));
  return flagged ? {...flagged, tone: 'warning'} : {tone: 'done', label: t('import.rowStates.ready')};
}

// A bare date, count or "Yes" says nothing, so those carry their label.
function partOf(field, values) {
  const text = valueText(field, values[field.key], values);
  return ['bool', 'date', 'number'].includes(field.type) ? `${labelOf(field)}: ${text}` : text;
}

function RowCard({mapping: {format, table}, row}) {
  const {number, values, reasons} = row;
  const chip = chipFor(row);
  const read = format.fields.filter(({key}) => key in values).map((field) => partOf(field, values));
  const kind = table.otherKinds?.length > 0 && translateDefinition(format.type.noun);
  const title = t('import.row', {number});
  return (
    <Card label={joinParts(title, row.name)} tone={chip.tone === 'done' ? undefined : chip.tone} style={styles.card}>
      <View style={styles.head}>
        <Text variant="label">{joinParts(title, kind)}</Text>
        <Chip {...chip} />
      </View>
      {read.length > 0 && <Text numberOfLines={6}>{joinParts(...read)}</Text>}
      {reasons.map((reason) => (
        <Text key={reason} variant="caption" tone={chip.tone}>
          {reason}
        </Text>
      ))}
    </Card>
  );
}

/** The first few of some rows, each with what was read from it and why it is rejected. */
export function RowBoard({title, mappingOf, rows}) {
  return (
    <Board
      title={title}
      aside={rows.length > ROWS_SHOWN ? t('import.firstOf', {shown: ROWS_SHOWN, total: rows.length}) : rows.length}>
      {rows.slice(0, ROWS_SHOWN).map((row) => (
        <RowCard key={`${row.number} ${row.name}`} mapping={mappingOf(row)} row={row} />
      ))}
    </Board>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs},
  head: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
});
