import {useEffect, useEffectEvent, useState} from 'react';
import {useFormState} from 'react-final-form';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {ButtonRow} from '../../controls/ButtonRow';
import {Card} from '../../controls/Card';
import {useFeedback} from '../../controls/Feedback';
import {Field} from '../../controls/Field';
import {GridHeadings, useGridFit} from '../../controls/TableGrid';
import {Text} from '../../controls/Text';
import {t, translateDefinition} from '../../locale/Locale';
import {rowNameOf} from '../../records/definitions/DescribeTable';
import {readFields} from '../../records/definitions/FieldReaders';
import {isEmptyRow, mostRowsOf, readRow, typedColumnsOf} from '../../records/definitions/Tables';
import {isBlank} from '../../records/definitions/Values';
import {useLab, useToday} from '../../store/LabContext';
import {sizes, space} from '../../theme/Theme';
import {columnsNamed, isNumbered, rowsInUse} from './Entry';
import {RowInput} from './RowInput';
import {RowKeypad} from './RowKeypad';
import {useRowPages} from './RowPages';
import {RowSummary} from './RowSummary';

const LEAST_WIDTHS = {text: 105, number: 78, date: 150, datetime: 200, select: 165, bool: 100};

const ROW_NUMBER_WIDTH = 26;

// Beside a row's number, its texts are short names, such as a level.
const widthsOf = (field, columns) =>
  isNumbered(field)
    ? [ROW_NUMBER_WIDTH, ...columns.map(({type}) => LEAST_WIDTHS[type === 'text' ? 'number' : type])]
    : columns.map(({type}) => LEAST_WIDTHS[type]);

/**
 * A table in a form. Where its columns fit it is a grid of controls. Otherwise each row is a card, which opens when it
 * is tapped or has a problem.
 */
export function TableInput({Input, field, frame, record, problem, value, onChange}) {
  const {ask, confirm} = useFeedback();
  const lab = useLab();
  const today = useToday();
  const {submitFailed, submitErrors} = useFormState({subscription: {submitFailed: true, submitErrors: true}});
  const rows = value ?? [];
  const columns = typedColumnsOf(field).filter(({key, hidden}) => !hidden && key !== field.leftOutBy);
  const widths = [...widthsOf(field, columns), sizes.target];
  const [fits, onLayout] = useGridFit(widths);
  const {indexes, turnTo, pager} = useRowPages(rows.length);
  const [opened, setOpened] = useState();
  const [isKeying, setKeying] = useState(false);
  const hasKeypad = field.entry && columnsNamed(field, field.entry.cells).every(({type}) => type === 'number');

  // Rows come into view however they were added.
  const [counted, setCounted] = useState(rows.length);
  if (rows.length !== counted) {
    setCounted(rows.length);
    if (rows.length > counted) {
      turnTo(counted);
    }
  }

  const showRefusedRow = useEffectEvent(() => {
    const [first] = Object.keys(submitErrors?.[field.key]?.cells ?? {});
    if (first) {
      turnTo(Number(first));
    }
  });
  useEffect(() => showRefusedRow(), [submitErrors]);

  function change(index, cells) {
    setOpened(index);
    onChange(rows.map((row, at) => (at === index ? {...row, ...cells} : row)));
  }

  function add() {
    setOpened(rows.length);
    onChange([...rows, {}]);
  }

  /** Offers to leave a row out with a reason. Resolves to whether it is to go instead, as only an unsaved one can. */
  async function offerToLeaveOut(index, row) {
    const saved = record.id && (await lab.records.get(record.id)).values[field.key];
    const question = t('table.leaving', {row, returnObjects: true});
    const answer =
      index < saved?.length || (await confirm({...question, otherLabel: t('table.removing.confirmLabel')}));
    const reason = answer === true && (await ask({...question, initial: rows[index][field.leftOutBy]}));
    if (reason) {
      change(index, {[field.leftOutBy]: reason});
    }
    return answer === 'other';
  }

  const confirmRemoval = (index, row) =>
    field.leftOutBy
      ? offerToLeaveOut(index, row)
      : confirm({...t('table.removing', {row, returnObjects: true}), danger: true});

  async function remove(index, row) {
    if (isEmptyRow(rows[index], field) || (await confirmRemoval(index, row))) {
      setOpened(undefined);
      onChange(rows.filter((_, at) => at !== index));
    }
  }

  function drawRow(index) {
    const typed = rows[index];
    const {values, problems: own} = readRow(typed, field, (cells, row) => readFields(cells, row, {today}));
    // A cell that has not been reached yet is no problem until a save has been tried.
    const isDue = ([key]) => !isEmptyRow(typed, field) && (submitFailed || !isBlank(typed[key]));
    const problems = Object.entries({...own, ...problem?.cells?.[index]}).filter(isDue);
    const name = rowNameOf(field, values, index, record);
    return fits || index === opened || problems.length > 0 ? (
      <RowInput
        key={index}
        {...{Input, field, columns, index, typed, values, record}}
        widths={fits && widths}
        problems={Object.fromEntries(problems)}
        isSettled={submitFailed}
        onChange={(cells) => change(index, cells)}
        onRemove={() => remove(index, name)}
      />
    ) : (
      <Card key={index} label={t('table.edit', {row: name})} onPress={() => setOpened(index)}>
        <RowSummary field={field} row={values} index={index} record={record} />
      </Card>
    );
  }

  const headings = columns.map(({label, required}) => translateDefinition(label) + (required ? ' *' : ''));
  return (
    <View onLayout={onLayout} style={styles.table}>
      <Field {...frame} error={submitFailed || !problem?.cells ? frame.error : undefined} />
      {pager}
      {fits && rows.length > 0 && (
        <GridHeadings widths={widths} labels={[...(isNumbered(field) ? ['#'] : []), ...headings, '']} />
      )}
      {indexes.map(drawRow)}
      {rows.length < mostRowsOf(field) ? (
        <ButtonRow>
          <Button kind="outlined" icon="plus" label={t('table.add')} onPress={add} />
          {hasKeypad && (
            <Button kind="outlined" icon="dialpad" label={t('table.keypad.action')} onPress={() => setKeying(true)} />
          )}
        </ButtonRow>
      ) : (
        <Text variant="caption" muted>
          {t('table.full', {most: mostRowsOf(field)})}
        </Text>
      )}
      {isKeying && (
        <RowKeypad
          field={field}
          rows={rowsInUse(field, rows)}
          record={record}
          onChange={onChange}
          onClose={() => setKeying(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {gap: space.sm},
});
