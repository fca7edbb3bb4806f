import {useTranslation} from 'react-i18next';
import {LinkCard} from '../shell/LinkCard';
import {EqaAnalyteScreen} from './EqaAnalyteScreen';
import {ROUND} from './EqaRounds';
import {EqaScreen} from './EqaScreen';
import {EqaStepScreen, NextEqaStep} from './EqaSteps';
import {breakdownLinkTo, BreakdownScreen} from './figures/BreakdownScreen';
import {MonthIndicators, RecordsBehind} from './figures/ProposalParts';
import {IndicatorsScreen} from './IndicatorsScreen';
import {IndicatorResults, IndicatorTrend, ObjectiveIndicators} from './RecordParts';
import {DEFINITION, MEASUREMENT} from './Targets';

function TrendsLink() {
  const {t} = useTranslation();
  return <LinkCard to="Indicators" icon="chart-line" title={t('indicators.title')} subtitle={t('indicators.hint')} />;
}

function EqaLink() {
  const {t} = useTranslation();
  return <LinkCard to="Eqa" icon="chart-line" title={t('indicators.eqa.title')} subtitle={t('indicators.eqa.hint')} />;
}

export const indicatorsScreens = {
  views: {Breakdown: BreakdownScreen, Indicators: IndicatorsScreen, Eqa: EqaScreen, EqaAnalyte: EqaAnalyteScreen},
  editors: {EqaStep: EqaStepScreen},
  parts: [
    {slot: 'monthEnd', Part: MonthIndicators},
    {slot: 'record', for: MEASUREMENT, Part: RecordsBehind},
    {slot: 'form.month', for: MEASUREMENT, Part: RecordsBehind},
    {slot: 'list', for: 'specimen_nc', Part: breakdownLinkTo('specimen_nc.rejected')},
    {slot: 'clause', for: ['7.2', '7.2.6'], Part: breakdownLinkTo('specimen_nc.rejected')},
    {slot: 'list', for: 'nonconformity', Part: breakdownLinkTo('nonconformity')},
    {slot: 'clause', for: ['7.5', '8.7'], Part: breakdownLinkTo('nonconformity')},
    {slot: 'list', for: 'indicator', Part: TrendsLink},
    {slot: 'clause', for: ['5.5', '8.8', '8.8.2'], Part: TrendsLink},
    {slot: 'list', for: 'eqa', Part: EqaLink},
    {slot: 'clause', for: ['7.3.7', '7.3.7.3'], Part: EqaLink},
    {slot: 'record.top', for: ROUND, edits: true, Part: NextEqaStep},
    {slot: 'record.top', for: DEFINITION, Part: IndicatorTrend},
    {slot: 'record', for: DEFINITION, Part: IndicatorResults},
    {slot: 'record', for: 'indicator.objective', Part: ObjectiveIndicators},
  ],
  quickAdd: {critical_value: 10, 'tat.specimen': 30},
};
