import {isInactive} from '../records/definitions/Values';
import {mapProps} from '../shell/Parts';
import {StandingBoard} from '../standing/ProblemCard';
import {InstrumentChoice, MissedControl, OverviewAfterImport, ReagentLotChoices, RejectionBoard} from './import/Boards';
import {ChartLink, LotsLink, OverviewLink, RunLink} from './Links';
import {LotsScreen} from './lots/LotsScreen';
import {OverviewScreen} from './overview/OverviewScreen';
import {QcChartScreen} from './QcChartScreen';
import {QcRunScreen} from './QcRunScreen';
import {CleanVerdict, ExpiredLot, NextStep, RepeatRun, TargetHint} from './ResultParts';
import {RESULT} from './Results';
import {EarlierRejection, RuleHits} from './RuleHits';
import {RunOrderScreen} from './RunOrderScreen';
import {NewLevel, NewLot, Observed} from './SeriesParts';

const SeriesStanding = mapProps(
  StandingBoard,
  ({record}) => !isInactive(record) && !record.values.group && {record, omit: ['controlNeverRun']},
);

export const qcScreens = {
  views: {QcChart: QcChartScreen, QcOverview: OverviewScreen},
  editors: {QcRun: QcRunScreen, QcOrder: RunOrderScreen, QcLots: LotsScreen},
  parts: [
    {slot: 'list', for: 'iqc', edits: true, Part: RunLink},
    {slot: 'list', for: 'iqc', Part: OverviewLink},
    {slot: 'list', for: 'iqc', Part: ChartLink},
    {slot: 'list', for: 'qc_series', edits: true, Part: LotsLink},
    {slot: 'import.summary', for: RESULT, Part: OverviewAfterImport},
    ...[RejectionBoard, InstrumentChoice, ReagentLotChoices, MissedControl].map((Part) => ({
      slot: 'import.preview',
      for: RESULT,
      Part,
    })),
    {slot: 'clause', for: ['7.3.7', '7.3.7.2'], Part: OverviewLink},
    {slot: 'clause', for: ['7.3', '7.3.7', '7.3.7.2'], Part: ChartLink},
    {slot: 'form.value', for: RESULT, Part: TargetHint},
    {slot: 'form.value', for: RESULT, Part: CleanVerdict},
    {slot: 'form.value', for: RESULT, Part: RuleHits},
    {slot: 'form.value', for: RESULT, Part: EarlierRejection},
    {slot: 'record.top', for: 'qc_series', Part: SeriesStanding},
    {slot: 'record.top', for: RESULT, Part: ExpiredLot},
    {slot: 'record.top', for: RESULT, Part: RuleHits},
    {slot: 'record.top', for: RESULT, edits: true, Part: NextStep},
    {slot: 'record.top', for: RESULT, edits: true, Part: RepeatRun},
    {slot: 'record', for: [RESULT, 'qc_series'], Part: ChartLink},
    {slot: 'record', for: 'qc_series', edits: true, Part: NewLot},
    {slot: 'record', for: 'qc_series', edits: true, Part: LotsLink},
    {slot: 'record', for: 'qc_series', edits: true, Part: NewLevel},
    {slot: 'record', for: 'qc_series', edits: true, Part: Observed},
  ],
  firstSteps: {qc_series: 30},
};
