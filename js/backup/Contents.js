import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../controls/Card';
import {Facts} from '../controls/Facts';
import {Text} from '../controls/Text';
import {figureText} from '../controls/Wording';
import {formatInstant} from '../locale/Formats';
import {colors, space} from '../theme/Theme';

// A lab is described by `{settings, summary}`, as in a manifest.
const FACTS = Object.entries({
  department: ({settings}) => settings.department,
  changedAt: ({summary}) => summary?.changedAt && formatInstant(summary.changedAt),
  records: ({summary}) => figureText(summary?.records),
  attachments: ({summary}) => figureText(summary?.attachments),
  operators: ({summary}) => figureText(summary?.operators),
});

export function Contents({manifest}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Facts rows={FACTS.map(([key, textOf]) => ({label: t(`backup.facts.${key}`), value: textOf(manifest)}))} />
    </Card>
  );
}

/** A backup's contents beside the phone's. */
export function ComparedContents({manifest, current}) {
  const {t} = useTranslation();
  const sides = Object.entries({inBackup: manifest, onPhone: current});
  return (
    <Card>
      <View aria-hidden style={styles.pair}>
        {sides.map(([side]) => (
          <Text key={side} variant="label" tone="info" style={styles.half}>
            {t(`backup.facts.${side}`)}
          </Text>
        ))}
      </View>
      {FACTS.map(([key, textOf]) => {
        const fact = t(`backup.facts.${key}`);
        const texts = Object.fromEntries(sides.map(([side, lab]) => [side, textOf(lab) ?? '–']));
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={t('backup.facts.both', {fact, ...texts})}
            style={styles.fact}>
            <Text variant="caption" muted>
              {fact}
            </Text>
            <View style={styles.pair}>
              {sides.map(([side]) => (
                <Text key={side} style={styles.half}>
                  {texts[side]}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: {paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider},
  pair: {flexDirection: 'row', gap: space.md},
  half: {flex: 1},
});
