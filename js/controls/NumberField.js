import {Platform} from 'react-native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {afterKey} from './KeypadKeys';
import {InCell} from './TableGrid';
import {TextField} from './TextField';

const WITH_MINUS = Platform.select({ios: 'numbers-and-punctuation', default: 'numeric'});

/** Holds the number as typed. `signed` adds a ± key, since the iPhone's number pad has no minus. */
export function NumberField({integer, signed, ...props}) {
  const {t} = useTranslation();
  // A grid's cell has no room for that key, so it asks for a keyboard that has one.
  const inCell = useContext(InCell);
  return (
    <TextField
      {...(signed && inCell ? {keyboardType: WITH_MINUS} : {inputMode: integer ? 'numeric' : 'decimal'})}
      autoComplete="off"
      trailing={
        signed &&
        !inCell && (
          <IconButton
            icon="plus-minus-variant"
            label={t('controls.keys.sign')}
            hint={props.label}
            onPress={() => props.onChangeText(afterKey(props.value, 'sign'))}
          />
        )
      }
      {...props}
    />
  );
}
