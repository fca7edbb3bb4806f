import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../controls/Card';
import {Icon} from '../controls/Icon';
import {Ring} from '../controls/Ring';
import {Text} from '../controls/Text';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {useLabQuery} from '../store/LabQuery';
import {colors} from '../theme/Colors';
import {space} from '../theme/Theme';
import {readinessChip} from './DeviceRow';

export const useReadiness = () => useLabQuery((lab) => lab.poct.readiness());

export function ReadinessSummary({rows, title, onPress}) {
  const {t} = useTranslation();
  const ready = rows.filter((row) => row.isReady).length;
  const tally = t('poct.tally', {ready, count: rows.length});
  return (
    <Card onPress={onPress} style={styles.summary}>
      <View aria-hidden>
        <Ring fraction={ready / Math.max(rows.length, 1)} label={tally}>
          <Text variant="label" maxFontSizeMultiplier={1}>
            {t('poct.share', {ready, total: rows.length})}
          </Text>
        </Ring>
      </View>
      <View style={styles.texts}>
        <Text variant="heading">{title ?? tally}</Text>
        <Text variant="caption" muted>
          {title ? tally : t('poct.allFour')}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={20} color={colors.muted} />}
    </Card>
  );
}

export function ClauseReadiness() {
  const {t} = useTranslation();
  const go = useGo();
  const rows = useReadiness();
  return rows && <ReadinessSummary rows={rows} title={t('poct.title')} onPress={() => go.to('PoctReadiness')} />;
}

export function DeviceReadiness({record}) {
  const {t} = useTranslation();
  const {isPoct} = record.values;
  const [row] = useLabQuery((lab) => (isPoct ? lab.poct.readiness([record.id]) : []), [isPoct, record.id]) ?? [];
  return row && <LinkCard to="PoctReadiness" icon="bed-outline" title={t('poct.title')} chip={readinessChip(row)} />;
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  texts: {flex: 1},
});
