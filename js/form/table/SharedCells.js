import {useState} from 'react';
import {Choices} from '../../controls/Choices';
import {Grid} from '../../controls/Grid';
import {NumberField} from '../../controls/NumberField';
import {TextField} from '../../controls/TextField';
import {translateDefinition} from '../../locale/Locale';
import {distinct} from '../../utilities/Lists';
import {columnsNamed, withNextCount} from './Entry';

/**
 * The cells that several new rows have in common, such as their level and run. Gives `{shared, inputs, countOn}`, of
 * which the last moves on to the next run.
 */
export function useSharedCells(field, rows, record) {
  const {shared: keys = [], counts, namesFrom} = field.entry ?? {};
  const namesOf = (key) => distinct((record.values[namesFrom] ?? []).map((row) => row[key])).filter(Boolean);
  const [shared, setShared] = useState(() =>
    withNextCount(
      field,
      rows,
      Object.fromEntries(keys.map((key) => [key, rows.length > 0 ? rows.at(-1)[key] : namesOf(key)[0]])),
    ),
  );

  function change(key, value) {
    const changed = {...shared, [key]: value};
    setShared(key === counts ? changed : withNextCount(field, rows, changed));
  }

  const [chosen, typed] = [true, false].map((hasNames) =>
    columnsNamed(field, keys).filter(({key}) => namesOf(key).length > 0 === hasNames),
  );
  const inputs = (
    <>
      {chosen.map(({key, label}) => (
        <Choices
          key={key}
          label={translateDefinition(label)}
          options={namesOf(key).map((name) => ({value: name, label: name}))}
          value={shared[key]}
          onChange={(name) => change(key, name)}
        />
      ))}
      {typed.length > 0 && (
        <Grid>
          {typed.map(({key, label, type, required, integer}) => {
            const Input = type === 'number' ? NumberField : TextField;
            return (
              <Input
                key={key}
                {...(type === 'number' && {integer, signed: !integer})}
                label={translateDefinition(label)}
                required={required}
                value={String(shared[key] ?? '')}
                onChangeText={(text) => change(key, text)}
              />
            );
          })}
        </Grid>
      )}
    </>
  );
  return {shared, inputs, countOn: (all) => setShared(withNextCount(field, all, shared))};
}
