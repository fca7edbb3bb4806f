import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {Card} from '../../controls/Card';
import {Keypad} from '../../controls/Keypad';
import {Sheet} from '../../controls/Sheet';
import {Text} from '../../controls/Text';
import {t, translateDefinition} from '../../locale/Locale';
import {mostRowsOf} from '../../records/definitions/Tables';
import {joinParts} from '../../utilities/Text';
import {columnsNamed, rowsSharing} from './Entry';
import {useSharedCells} from './SharedCells';

const LATEST_SHOWN = 5;

/** Adds rows to a table one number after another. Closing it keeps whatever was typed. */
export function RowKeypad({field, rows, record, onChange, onClose}) {
  const {shared, inputs, countOn} = useSharedCells(field, rows, record);
  const [earlier, setEarlier] = useState([]);
  const [value, setValue] = useState('');
  const columns = columnsNamed(field, field.entry.cells);
  const [counted] = columnsNamed(field, [field.entry.counts]);
  const typed = /\d/.test(value) ? [...earlier, value] : earlier;
  const own = rowsSharing(rows, shared);
  const isFull = rows.length >= mostRowsOf(field);

  function keep() {
    const cells = Object.fromEntries(typed.map((text, index) => [columns[index].key, text]));
    const all = typed.length > 0 ? [...rows, {...shared, ...cells}] : rows;
    if (all !== rows) {
      onChange(all);
    }
    setEarlier([]);
    setValue('');
    return all;
  }

  function next() {
    if (typed.length === columns.length) {
      keep();
    } else {
      setEarlier(typed);
      setValue('');
    }
  }

  function close() {
    keep();
    onClose();
  }

  const latest = own.slice(-LATEST_SHOWN).map((row) => columns.map(({key}) => row[key]).join(' / '));
  return (
    <Sheet
      visible
      title={translateDefinition(field.label)}
      onClose={close}
      footer={
        <>
          <Button kind="outlined" label={t('common.done')} onPress={close} />
          {counted && (
            <Button
              kind="outlined"
              label={t('table.keypad.another', {name: translateDefinition(counted.label).toLowerCase()})}
              onPress={() => countOn(keep())}
            />
          )}
          <Button label={t('table.keypad.next')} disabled={typed === earlier} onPress={next} />
        </>
      }>
      {inputs}
      <Card>
        <View aria-live="polite" style={styles.readout}>
          {columns.map(({key, label}, index) => (
            <View key={key} style={styles.cell}>
              <Text variant="caption" muted>
                {translateDefinition(label)}
              </Text>
              <Text
                variant="figure"
                tone={index === earlier.length && 'info'}
                maxFontSizeMultiplier={1}
                style={styles.figure}>
                {([...earlier, value || '_'][index] ?? ' ').replace('-', '−')}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" muted style={styles.latest}>
          {joinParts(t('table.keypad.entered', {count: own.length}), latest.join(', '))}
        </Text>
      </Card>
      {isFull ? (
        <Text muted>{t('table.full', {most: mostRowsOf(field)})}</Text>
      ) : (
        <Keypad openEnded={columns[earlier.length].openEnded} onRetype={setValue} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  readout: {flexDirection: 'row'},
  cell: {flex: 1, alignItems: 'center'},
  figure: {fontSize: 30, lineHeight: 38},
  latest: {textAlign: 'center'},
});
