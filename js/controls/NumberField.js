import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {afterKey} from './KeypadKeys';
import {TextField} from './TextField';

/** Holds the number as typed. `signed` adds a ± key, since the iPhone's number pad has no minus. */
export function NumberField({integer, signed, ...props}) {
  const {t} = useTranslation();
  return (
    <TextField
      inputMode={integer ? 'numeric' : 'decimal'}
      autoComplete="off"
      trailing={
        signed && (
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
