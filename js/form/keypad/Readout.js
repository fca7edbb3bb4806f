import {Children} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../controls/Card';
import {Text} from '../../controls/Text';
import {stateOf} from '../../records/definitions/Values';
import {space} from '../../theme/Theme';

const LONG_VALUE = 6;

/** What is being entered, the number so far in the colour of its judgement, and the judgement itself. */
export function Readout({step, value, record, isRefused, compact, children}) {
  const {t} = useTranslation();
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
        <Text muted>{step.expected}</Text>
      </View>
      {!isRefused && (
        <View style={[styles.entry, compact && styles.head]} aria-live="polite">
          <View style={styles.figure}>
            <Text
              variant="figure"
              tone={tone}
              muted={!value}
              maxFontSizeMultiplier={1}
              style={[styles.value, value.length > LONG_VALUE && styles.longValue, compact && styles.compactValue]}>
              {value.replace('-', '−') || '_'}
            </Text>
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
