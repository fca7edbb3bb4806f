import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../controls/Card';
import {Field} from '../../controls/Field';
import {Grid} from '../../controls/Grid';
import {IconButton} from '../../controls/IconButton';
import {GridLine} from '../../controls/TableGrid';
import {Text} from '../../controls/Text';
import {errorText, t, translateDefinition} from '../../locale/Locale';
import {cellsOf, filledColumnsOf, rowAsRecord} from '../../records/definitions/DescribeTable';
import {isBlank, isShown} from '../../records/definitions/Values';
import {sizes, space} from '../../theme/Theme';
import {runsOf} from '../../utilities/Lists';
import {Offers} from '../inputs/Offers';
import {columnsNamed, isNumbered} from './Entry';

const isShort = ({type, multiline}) => type === 'number' || (type === 'text' && !multiline);

function WorkedOut({field, values, record}) {
  const cells = cellsOf(
    filledColumnsOf(field, [values]).filter((column) => column.compute),
    values,
    record,
  );
  return (
    cells.length > 0 && (
      <View style={styles.workedOut}>
        {cells.map(({key, label, text, tone}) => (
          <Text key={key} variant="caption" muted tone={tone}>{`${label}: ${text}`}</Text>
        ))}
      </View>
    )
  );
}

/**
 * The controls for one row: a line of the grid if given its `widths`, and otherwise a card. `Input` draws a cell as it
 * would any field. `typed` is the row as entered, and `values` is what was read and worked out from that.
 */
export function RowInput({
  Input,
  field,
  columns,
  widths,
  index,
  typed,
  values,
  problems,
  record,
  isSettled,
  onChange,
  onRemove,
}) {
  const [typingIn, setTypingIn] = useState();
  const number = index + 1;
  const title = t('table.row', {number});
  const own = rowAsRecord(field, values, record);
  const [icon, action] = field.leftOutBy ? ['minus-circle-outline', 'leaveOut'] : ['delete-outline', 'remove'];
  const remove = <IconButton icon={icon} label={t(`table.${action}`, {number})} onPress={onRemove} />;
  const workedOut = <WorkedOut field={field} values={values} record={record} />;

  const problemOf = ({key}) => (isSettled || typingIn !== key ? problems[key] : undefined);

  const drawCell = (column) => (
    <Input
      key={column.key}
      field={column}
      record={own}
      value={typed[column.key]}
      problem={problemOf(column) && {...problemOf(column), ...(widths && {offers: undefined})}}
      onChange={(value) => onChange({[column.key]: value})}
      onFocus={() => setTypingIn(column.key)}
      onBlur={() => setTypingIn(undefined)}
    />
  );

  // A grid's cell is too narrow for a sentence, so it is outlined and its problem stands under the line.
  const drawProblem = (column) => (
    <View key={column.key} style={styles.line}>
      <Field error={`${translateDefinition(column.label)}: ${errorText(problemOf(column))}`} />
      <Offers problem={problemOf(column)} onTake={({value}) => onChange({[column.key]: value})} />
    </View>
  );

  // Clearing the reason takes the row back in.
  const isLeftOut = field.leftOutBy && (Boolean(typed[field.leftOutBy]) || typingIn === field.leftOutBy);
  const reason =
    isLeftOut &&
    columnsNamed(field, [field.leftOutBy]).map((column) =>
      drawCell({...column, label: t('table.leftOutBecause', {number})}),
    );

  if (widths) {
    const place = (
      <Text variant="caption" muted style={styles.place}>
        {number}
      </Text>
    );
    return (
      <View role="group" aria-label={title} style={styles.line}>
        <GridLine widths={widths} cells={[...(isNumbered(field) ? [place] : []), ...columns.map(drawCell), remove]} />
        {columns.filter(problemOf).map(drawProblem)}
        {reason}
        {workedOut}
      </View>
    );
  }

  const asked = columns.filter((column) => isShown(column, own) || !isBlank(typed[column.key]) || problems[column.key]);
  const sideBySide = runsOf(asked, isShort);
  return (
    <Card label={title} style={styles.card}>
      <View style={styles.head}>
        <Text variant="heading" tone="info">
          {title}
        </Text>
        {remove}
      </View>
      {asked.map((column) => {
        const run = sideBySide.find(([first]) => first === column);
        return isShort(column) ? run && <Grid key={column.key}>{run.map(drawCell)}</Grid> : drawCell(column);
      })}
      {reason}
      {workedOut}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {gap: space.xs},
  place: {lineHeight: sizes.target, textAlign: 'center'},
  card: {paddingTop: 0},
  head: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingLeft: space.xs},
  workedOut: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, paddingHorizontal: space.xs},
});
