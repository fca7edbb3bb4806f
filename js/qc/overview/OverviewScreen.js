import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Sparkline} from '../../charts/Sparkline';
import {AidNote} from '../../controls/AidNote';
import {Card} from '../../controls/Card';
import {Chip} from '../../controls/Chip';
import {Loading} from '../../controls/Loading';
import {LongBoard} from '../../controls/LongBoard';
import {Text} from '../../controls/Text';
import {spokenName} from '../../controls/Wording';
import {textOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {LabScreen} from '../../shell/LabScreen';
import {LinkCard} from '../../shell/LinkCard';
import {useReadOnly} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {space} from '../../theme/Theme';
import {joinParts} from '../../utilities/Text';
import {placeOf} from '../ChartSpec';
import {NoneInUse} from '../Links';
import {fileEntry} from '../Results';
import {STATE_TONES} from './Overview';

function AnalyteCard({analyte: {series, state, levels}}) {
  const {t} = useTranslation();
  const go = useGo();
  const {analyte, unit} = series.values;
  const stateText = (level) => t(`qc.overview.states.${level.state}`);
  const pointOf = (result) => ({y: placeOf(result), tone: result.state !== 'accepted' && STATE_TONES[result.state]});
  return (
    <Card
      tone={STATE_TONES[state]}
      label={spokenName(
        analyte,
        unit,
        ...levels.flatMap((level) => [level.series.values.level, level.trend.at(-1)?.value, stateText(level)]),
      )}
      {...go.link((way) => way.to('QcChart', {seriesId: series.id, allLevels: true}))}>
      <View style={styles.line}>
        <Text variant="label" style={styles.grow}>
          {analyte}
        </Text>
        <Text variant="caption" muted>
          {unit}
        </Text>
      </View>
      <View style={styles.levels}>
        {levels.map((level) => (
          <View key={level.series.id} style={styles.level}>
            <Text variant="caption" muted>
              {joinParts(level.series.values.level, level.trend.at(-1)?.value)}
            </Text>
            <View style={styles.line}>
              <Sparkline points={level.trend.map(pointOf)} reach={4} band={2} />
              <Chip tone={STATE_TONES[level.state]} label={stateText(level)} />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const drawAnalyte = (analyte) => <AnalyteCard key={analyte.series.id} analyte={analyte} />;

const readOverview = (lab, deviceId) => lab.qc.overview(deviceId);

/** Route `QcOverview`: `{deviceId}`, which is left out for the controls that have no instrument. */
export function OverviewScreen({route}) {
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const {deviceId} = route.params;
  const analytes = useLabQuery(readOverview, [deviceId]);
  if (!analytes?.length) {
    return (
      <LabScreen noTyping title={t('qc.overview.title')}>
        {analytes ? <NoneInUse /> : <Loading />}
      </LabScreen>
    );
  }
  const sound = analytes.filter(({state}) => state === 'accepted').length;
  return (
    <LabScreen noTyping title={t('qc.overview.title')} subtitle={textOf(analytes[0].series, 'device')}>
      <LongBoard
        title={t('qc.overview.analytes')}
        aside={t('qc.overview.inControl', {sound, total: analytes.length})}
        items={analytes}
        drawItem={drawAnalyte}
      />
      {!readOnly && (
        <>
          <LinkCard
            icon="file-import-outline"
            title={t('qc.import.action')}
            to="Import"
            params={fileEntry(deviceId).params}
          />
          <LinkCard
            icon="sort"
            title={t('qc.order.title')}
            subtitle={t('qc.order.hint')}
            to="QcOrder"
            params={{deviceId}}
          />
          <LinkCard
            icon="swap-horizontal"
            title={t('qc.lots.title')}
            subtitle={t('qc.lots.hint')}
            to="QcLots"
            params={{deviceId}}
          />
        </>
      )}
      <AidNote />
    </LabScreen>
  );
}

OverviewScreen.readAhead = ({read}, {deviceId}) => read(readOverview, [deviceId]);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs},
  grow: {flex: 1},
  levels: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm},
  level: {width: '33.3%', minWidth: 100, gap: 2},
});
