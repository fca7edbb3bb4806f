import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {t} from '../locale/Locale';
import {space} from '../theme/Theme';
import {Field} from './Field';
import {IconButton} from './IconButton';
import {Input} from './Input';
import {Text} from './Text';
import {spokenName} from './Wording';

const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off', spellCheck: false};

export function TextField({label, required, error, help, unit, secure, trailing, ...props}) {
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} required={required} error={error} help={help}>
      <Input
        aria-label={label}
        aria-required={Boolean(required)}
        accessibilityHint={spokenName(error, required && t('controls.required'), unit)}
        {...(secure && {...AS_TYPED, secureTextEntry: !revealed})}
        {...props}
        invalid={Boolean(error)}
        trailing={
          <>
            {Boolean(unit) && (
              <Text muted style={styles.unit}>
                {unit}
              </Text>
            )}
            {secure && (
              <IconButton
                icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                label={revealed ? t('controls.hideTyped') : t('controls.showTyped')}
                hint={label}
                onPress={() => setRevealed(!revealed)}
              />
            )}
            {trailing}
          </>
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  unit: {maxWidth: '40%', paddingRight: space.md},
});
