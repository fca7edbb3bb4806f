import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../controls/Card';
import {Icon} from '../controls/Icon';
import {Ring} from '../controls/Ring';
import {Text} from '../controls/Text';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {mapProps} from '../shell/Parts';
import {useLabQuery, useSteadyLabQuery} from '../store/LabQuery';
import {colors} from '../theme/Colors';
import {space} from '../theme/Theme';
import {readinessChip} from './DeviceRow';

const loadReadiness = (lab) => lab.poct.readiness();

export const useReadiness = (isPaused) => useSteadyLabQuery(loadReadiness, [], isPaused);

useReadiness.readAhead = ({read}) => read(loadReadiness);

export function ReadinessSummary({rows, title, onPress, onPressIn}) {
  const {t} = useTranslation();
  const ready = rows?.filter((row) => row.isReady).length;
  const tally = rows ? t('poct.tally', {ready, count: rows.length}) : t('poct.checking');
  return (
    <Card onPress={onPress} onPressIn={onPressIn} style={styles.summary}>
      <View aria-hidden>
        <Ring fraction={ready ? ready / rows.length : 0} label={tally}>
          <Text variant="label" maxFontSizeMultiplier={1}>
            {rows && t('poct.share', {ready, total: rows.length})}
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

export function ClauseReadiness({isFar}) {
  const {t} = useTranslation();
  const go = useGo();
  const rows = useReadiness(isFar);
  return <ReadinessSummary rows={rows} title={t('poct.title')} {...go.link((way) => way.to('PoctReadiness'))} />;
}

const readDevice = (lab, id) => lab.poct.readiness([id]);

function ReadinessLink({id}) {
  const {t} = useTranslation();
  const [row] = useLabQuery(readDevice, [id]) ?? [];
  return row && <LinkCard to="PoctReadiness" icon="bed-outline" title={t('poct.title')} chip={readinessChip(row)} />;
}

ReadinessLink.readAhead = ({read}, {id}) => read(readDevice, [id]);

export const DeviceReadiness = mapProps(ReadinessLink, ({record: {id, values}}) => values.isPoct && {id});

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  texts: {flex: 1},
});
