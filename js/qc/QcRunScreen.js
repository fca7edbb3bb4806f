import {useTranslation} from 'react-i18next';
import {Chip} from '../controls/Chip';
import {EmptyState} from '../controls/EmptyState';
import {Text} from '../controls/Text';
import {KeypadScreen} from '../form/keypad/KeypadScreen';
import {chipOf, textOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {joinParts} from '../utilities/Text';
import {RESULT} from './Results';
import {distanceText, targetText} from './Wording';

function Verdict({record}) {
  const {tone, label} = chipOf(record);
  return (
    <>
      <Chip tone={tone} label={joinParts(label, record.values.ruleHits)} />
      <Text variant="caption" muted>
        {distanceText(record.values.z)}
      </Text>
    </>
  );
}

/** Route `QcRun`: `{seriesIds}`. */
export function QcRunScreen({route}) {
  const {t} = useTranslation();
  const go = useGo();

  function stepOf({series, runId}) {
    const {analyte, level, lot, unit, targetMean, targetSd} = series.values;
    const {device} = series.links;
    return {
      name: joinParts(analyte, level),
      detail: t('qc.lot', {lot}),
      occasion: textOf(series, 'device'),
      expected: targetText(targetMean, targetSd, unit),
      unit,
      input: {series: series.id, runId},
      wayOut: device && {label: t('qc.run.openInstrument'), onPress: () => go.open(device)},
    };
  }

  return (
    <KeypadScreen
      title={t('qc.run.title')}
      type={RESULT}
      noteKey="action"
      Verdict={Verdict}
      loadSteps={async (lab) => (await lab.qc.planRun(route.params.seriesIds)).map(stepOf)}
      save={(lab, input) => lab.qc.saveInRun(input)}
      empty={<EmptyState icon="target" title={t('qc.noneInUse')} message={t('qc.noneInUseHint')} />}
    />
  );
}
