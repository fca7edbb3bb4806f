import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Board} from '../../controls/Board';
import {Card} from '../../controls/Card';
import {Chip} from '../../controls/Chip';
import {Text} from '../../controls/Text';
import {space} from '../../theme/Theme';
import {joinParts} from '../../utilities/Text';
import {FIELDS} from '../reader/Fields';
import {valueText} from './ValueText';

export const ROWS_SHOWN = 20;

function RowCard({type, row: {number, values, reasons, outOfRange}}) {
  const {t} = useTranslation();
  const accepted = outOfRange ? {state: 'outOfRange', tone: 'warning'} : {state: 'ready', tone: 'done'};
  const {state, tone} = reasons.length > 0 ? {state: 'rejected', tone: 'problem'} : accepted;
  const read = FIELDS[type].filter(({key}) => key in values).map((field) => valueText(field, values[field.key]));
  const title = t('import.row', {number});
  return (
    <Card label={title} tone={state === 'ready' ? undefined : tone} style={styles.card}>
      <View style={styles.head}>
        <Text variant="label">{title}</Text>
        <Chip tone={tone} label={t(`import.rowStates.${state}`)} />
      </View>
      {read.length > 0 && <Text numberOfLines={6}>{joinParts(...read)}</Text>}
      {reasons.map((reason) => (
        <Text key={reason} variant="caption" tone="problem">
          {reason}
        </Text>
      ))}
    </Card>
  );
}

/** The first few of some rows, each with what was read from it and why it is rejected. */
export function RowBoard({title, type, rows}) {
  const {t} = useTranslation();
  return (
    <Board
      title={title}
      aside={rows.length > ROWS_SHOWN ? t('import.firstOf', {shown: ROWS_SHOWN, total: rows.length}) : rows.length}>
      {rows.slice(0, ROWS_SHOWN).map((row) => (
        <RowCard key={row.number} type={type} row={row} />
      ))}
    </Board>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs},
  head: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
});
