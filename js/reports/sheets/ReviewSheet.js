import {chartToSvg} from '../../charts/ChartSvg';
import {barLabelOf} from '../../indicators/figures/Figures';
import {formatCount, formatPeriod} from '../../locale/Formats';
import {t, translateDefinition} from '../../locale/Locale';
import {reviewPeriodOf} from '../../managementReview/Inputs';
import {REVIEW_TOPICS} from '../../managementReview/Topics';
import {isNil, keptTrendSpec, reviewFigureText, topicTitleOf} from '../../managementReview/Wording';
import {markIfCorrected} from '../../records/definitions/Corrected';
import {typeOf} from '../../records/definitions/Definitions';
import {textOf} from '../../records/definitions/Describe';
import {isSignedOff} from '../../records/definitions/SignOff';
import {onlyDay} from '../../standing/Problems';
import {joinParts} from '../../utilities/Text';
import {recordTable} from '../page/RecordTable';

const HEAD_KEYS = [
  'occurredAt',
  'chair',
  'attendees',
  'signedOffBy',
  'signedAt',
  'staffToldOn',
  'withdrawnBy',
  'withdrawalReason',
  'note',
];

/** Its agenda until it is signed, and then its minutes. */
export const reviewPaperOf = (review) => (isSignedOff(review) ? 'minutes' : 'agenda');

const barBlock = ({key, by, bars}) => ({
  columns: [
    {label: t(`managementReview.bars.${key}`), width: 42},
    {label: '', width: 8},
    {label: '', width: 50},
  ],
  rows: bars.map((bar) => [
    {text: barLabelOf(bar, by)},
    {text: formatCount(bar.value)},
    {bar: (100 * bar.value) / bars[0].value},
  ]),
});

function topicBlocks(topic, period) {
  const {figures, trends, bars} = topic;
  const hasFigures = !figures.every(({now, before}) => isNil(now) && isNil(before));
  return [
    {
      notes: [figures.every(({now}) => isNil(now)) && t('managementReview.noData')],
      columns: Object.entries({figure: 50, now: 25, before: 25}).map(([key, width]) => ({
        label: t(`managementReview.${key}`),
        width,
      })),
      rows: (hasFigures ? figures : []).map(({key, now, before}) =>
        [t(`managementReview.figures.${key}`), reviewFigureText(now), reviewFigureText(before)].map((text) => ({text})),
      ),
    },
    ...trends.map((trend) => ({
      subheading: joinParts(trend.name, trend.unit),
      svg: chartToSvg(keptTrendSpec(trend, period)),
    })),
    ...(bars.length > 0 ? [barBlock(topic)] : []),
  ];
}

export async function reviewSheet(lab, {id}) {
  const review = await lab.records.get(id);
  const {
    period = reviewPeriodOf(review) ?? onlyDay(review.day),
    before,
    topics = [],
  } = (await lab.managementReview.inputs(review)) ?? {};
  const actions = await lab.records.find({of: 'management_review.action', linkedTo: id, oldestFirst: true});
  const labelOf = (key) => translateDefinition(typeOf(review.type).fieldsByKey[key].label);
  const said = (key) => markIfCorrected(textOf(review, key), review, key);

  // The meeting goes through the earlier actions one by one.
  const toFollowUp = !isSignedOff(review) && topics.flatMap(({figures}) => figures).find(({key}) => key === 'actions');
  const earlier = toFollowUp ? await lab.records.find({...toFollowUp.now.filter, oldestFirst: true}) : [];

  function blocksOf(key) {
    const topic = topics.find((one) => one.key === key);
    const [first, ...rest] = [
      ...(topic ? topicBlocks(topic, period) : []),
      ...(earlier.length > 0 && topic.figures.includes(toFollowUp) ? [recordTable(earlier)] : []),
      ...(review.values[key] ? [{facts: [{label: t('managementReview.comment'), value: said(key)}]}] : []),
    ];
    return first ? [{heading: topicTitleOf(key), ...first}, ...rest] : [];
  }

  return {
    title: t(`managementReview.${reviewPaperOf(review)}`),
    subtitle: before && t('managementReview.compared', {before: formatPeriod(before)}),
    period,
    blocks: [
      {facts: HEAD_KEYS.map((key) => ({label: labelOf(key), value: said(key)})).filter(({value}) => value)},
      ...Object.keys(REVIEW_TOPICS).flatMap(blocksOf),
      review.values.decisions && {heading: labelOf('decisions'), notes: said('decisions').split('\n')},
      actions.length > 0 && {heading: t('nonconformities.actions.title'), ...recordTable(actions)},
    ].filter(Boolean),
  };
}
