import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Card} from '../../controls/Card';
import {Text} from '../../controls/Text';
import {t} from '../../locale/Locale';
import {stateOf} from '../../records/definitions/Values';
import {space} from '../../theme/Theme';
import {typedFor} from './Walk';

const LONG_VALUE = 6;

function Figure({walk, step, tone, compact}) {
  const value = useStore(walk, (now) => typedFor(now, step).value);
  return (
    <Text
      variant="figure"
      tone={tone}
      muted={!value}
      maxFontSizeMultiplier={1}
      style={[styles.value, value.length > LONG_VALUE && styles.longValue, compact && styles.compactValue]}>
      {value.replace('-', '−') || '_'}
    </Text>
  );
}

/** What is being entered, the number so far in the colour of its judgement, and the judgement itself. */
export function Readout({walk, step, expected, record, isRefused, compact, children}) {
  const tone = record && stateOf(record)?.tone;
  return (
    <Card tone={tone}>
      <View style={styles.head}>
        <View style={[styles.names, compact && styles.inLine]} aria-live="polite">
          <Text variant="heading">{step.name}</Text>
          {Boolean(step.detail) && (
            <Text variant="caption" muted>
              {step.detail}
            </Text>
          )}
        </View>
        <Text muted>{expected}</Text>
      </View>
      {!isRefused && (
        <View style={[styles.entry, compact && styles.head]} aria-live="polite">
          <View style={styles.figure}>
            <Figure {...{walk, step, tone, compact}} />
            <Text variant="heading" tone={tone} muted style={styles.names}>
              {step.unit}
            </Text>
          </View>
          <View style={styles.verdict}>
            {Children.toArray(children).some(Boolean) ? (
              children
            ) : (
              <Text variant="caption" muted>
                {t('keypad.prompt')}
              </Text>
            )}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md},
  names: {flexShrink: 1},
  inLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm},
  entry: {alignItems: 'center'},
  figure: {flexDirection: 'row', alignItems: 'baseline', gap: space.sm, maxWidth: '100%'},
  value: {fontSize: 54, lineHeight: 66},
  longValue: {fontSize: 32},
  compactValue: {fontSize: 32, lineHeight: 38},
  verdict: {minHeight: 26, alignItems: 'center', justifyContent: 'center', gap: space.xs},
});
