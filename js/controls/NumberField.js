import {Platform} from 'react-native';
import {useContext} from 'react';
import {t} from '../locale/Locale';
import {IconButton} from './IconButton';
import {afterKey} from './KeypadKeys';
import {InCell} from './TableGrid';
import {TextField} from './TextField';

const WITH_MINUS = Platform.select({ios: 'numbers-and-punctuation', default: 'numeric'});

/** Holds the number as typed. `signed` adds a ± key, since the iPhone's number pad has no minus. */
export function NumberField({integer, signed, openEnded, ...props}) {
  // A grid's cell has no room for that key, so it asks for a keyboard that has one.
  const inCell = useContext(InCell);
  const drawKey = (key, icon) => (
    <IconButton
      icon={icon}
      label={t(`controls.keys.${key}`)}
      hint={props.label}
      onPress={() => props.onChangeText(afterKey(props.value, key))}
    />
  );
  return (
    <TextField
      {...(signed && inCell ? {keyboardType: WITH_MINUS} : {inputMode: integer ? 'numeric' : 'decimal'})}
      autoComplete="off"
      trailing={
        !inCell && (
          <>
            {openEnded && drawKey('bound', 'less-than')}
            {signed && drawKey('sign', 'plus-minus-variant')}
          </>
        )
      }
      {...props}
    />
  );
}
