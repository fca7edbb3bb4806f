import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chart} from '../charts/Chart';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {Card} from '../controls/Card';
import {EmptyState} from '../controls/EmptyState';
import {Loading} from '../controls/Loading';
import {Text} from '../controls/Text';
import {Touchable} from '../controls/Touchable';
import {BreakdownBars} from '../indicators/figures/BreakdownScreen';
import {DEFINITION} from '../indicators/Targets';
import {formatPeriod} from '../locale/Formats';
import {markIfCorrected} from '../records/definitions/Corrected';
import {isSignedOff} from '../records/definitions/SignOff';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {colors} from '../theme/Colors';
import {sizes, space} from '../theme/Theme';
import {joinParts} from '../utilities/Text';
import {reviewPeriodOf} from './Inputs';
import {REVIEW_TOPICS} from './Topics';
import {isNil, keptTrendSpec, reviewFigureText, topicTitleOf} from './Wording';

const PERIODS = ['now', 'before'];

function FigureTable({figures}) {
  const {t} = useTranslation();
  const go = useGo();

  function drawRow(row) {
    const title = t(`managementReview.figures.${row.key}`);
    return (
      <View key={row.key} style={[styles.row, styles.ruled]}>
        <Text style={styles.name}>{title}</Text>
        {PERIODS.map((when) => (
          <View key={when} style={styles.column}>
            <Touchable
              label={joinParts(title, t(`managementReview.${when}`), reviewFigureText(row[when]))}
              onPress={() => go.to('Records', {title, filter: row[when].filter})}
              style={styles.figure}>
              <Text variant={when === 'now' ? 'label' : 'body'} tone="info" style={styles.right}>
                {reviewFigureText(row[when])}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    );
  }

  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {PERIODS.map((when) => (
          <Text key={when} variant="caption" muted style={[styles.column, styles.right]}>
            {t(`managementReview.${when}`)}
          </Text>
        ))}
      </View>
      {figures.map(drawRow)}
    </Card>
  );
}

function TopicFigures({topic: {key, figures, by, bars, trends}, period}) {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <>
      {figures.every(({now}) => isNil(now)) && (
        <EmptyState compact icon="text-box-outline" message={t('managementReview.noData')} />
      )}
      {!figures.every(({now, before}) => isNil(now) && isNil(before)) && <FigureTable figures={figures} />}
      {trends.map((trend) => (
        <Card key={trend.id} onPress={() => go.open({id: trend.id, type: DEFINITION})}>
          <Text variant="label">{joinParts(trend.name, trend.unit)}</Text>
          <Chart spec={keptTrendSpec(trend, period)} label={t('indicators.chart', {name: trend.name})} />
        </Card>
      ))}
      {bars.length > 0 && (
        <Card>
          <Text variant="label">{t(`managementReview.bars.${key}`)}</Text>
          <BreakdownBars bars={bars} by={by} />
        </Card>
      )}
    </>
  );
}

/** On a review's page: each input's figures, and the chair's comment on them. */
export function InputBoards({record}) {
  const {t} = useTranslation();
  const go = useGo();
  const canEdit = !useReadOnly() && !isSignedOff(record);
  const answer = useSteadyLabQuery(
    async (lab) => ({inputs: await lab.managementReview.inputs(record)}),
    [record.updatedAt, reviewPeriodOf(record), isSignedOff(record)],
  );
  if (!answer) {
    return <Loading />;
  }
  const {period, before, topics = []} = answer.inputs ?? {};

  function drawTopic(key) {
    const [topic, comment] = [topics.find((one) => one.key === key), record.values[key]];
    const edit = {
      icon: 'comment-text-outline',
      label: t(comment ? 'managementReview.editComment' : 'managementReview.addComment'),
      onPress: () => go.to('ReviewComment', {id: record.id, topic: key}),
    };
    return (
      Boolean(topic ?? comment) && (
        <Board key={key} title={topicTitleOf(key)} action={canEdit && edit}>
          {topic && <TopicFigures topic={topic} period={period} />}
          {comment && (
            <Banner
              tone="neutral"
              title={t('managementReview.comment')}
              message={markIfCorrected(comment, record, key)}
            />
          )}
        </Board>
      )
    );
  }

  return (
    <>
      {period && (
        <Banner
          message={t(isSignedOff(record) ? 'managementReview.kept' : 'managementReview.live', {
            period: formatPeriod(period),
            before: formatPeriod(before),
          })}
        />
      )}
      {!period && canEdit && <Banner tone="todo" message={t('managementReview.needsPeriod')} />}
      {Object.keys(REVIEW_TOPICS).map(drawTopic)}
    </>
  );
}

const styles = StyleSheet.create({
  table: {gap: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  ruled: {borderTopWidth: 1, borderColor: colors.divider},
  name: {flex: 5, minWidth: 0},
  column: {flex: 3, minWidth: 0},
  figure: {minHeight: sizes.target, justifyContent: 'center'},
  right: {textAlign: 'right'},
});
