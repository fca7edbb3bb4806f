import {StyleSheet, View} from 'react-native';
import {Board} from '../controls/Board';
import {Card} from '../controls/Card';
import {Chip} from '../controls/Chip';
import {Grid} from '../controls/Grid';
import {Icon} from '../controls/Icon';
import {Text} from '../controls/Text';
import {spokenName} from '../controls/Wording';
import {t} from '../locale/Locale';
import {nameOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {tones} from '../theme/Colors';
import {space} from '../theme/Theme';
import {joinParts} from '../utilities/Text';
import {reasonOf} from './Readiness';

const toneOf = (isGood) => (isGood ? 'done' : 'problem');

export const readinessChip = ({isReady}) => ({
  tone: toneOf(isReady),
  label: t(isReady ? 'poct.ready' : 'poct.notReady'),
});

function showEvidence(go, {device}, {condition, record}) {
  return record
    ? go.open(record)
    : go.to('Equipment', {id: device.id, tab: condition === 'calibration' ? condition : undefined});
}

function runQc(go, {device, seriesIds}, {record}) {
  if (seriesIds.length > 0 && record?.kind !== 'qualitative') {
    return go.to('QcRun', {seriesIds});
  }
  return go.add('iqc', {device: device.id, type: record?.type ?? 'iqc.qualitative', analyte: record?.values.analyte});
}

const REMEDIES = {
  calibration: showEvidence,
  qc: runQc,
  operator: (go, {device}) => go.add('competency.authorization', {device: device.id, activity: 'perform_test'}),
  sop: (go, {device}, {record}) => (record ? go.open(record) : go.edit(device)),
};

/** A cell leads to its evidence or, when it fails outside Inspection, to where that is put right. */
function Cell({row, cell}) {
  const go = useGo();
  const follow = useReadOnly() || cell.isMet ? showEvidence : REMEDIES[cell.condition];
  const tone = toneOf(cell.isMet);
  const title = t(`poct.${cell.condition}.title`);
  return (
    <Card
      tone={cell.isMet ? undefined : tone}
      label={spokenName(title, reasonOf(cell), t(cell.isMet ? 'poct.met' : 'poct.notMet'))}
      onPress={() => follow(go, row, cell)}
      style={styles.cell}>
      <View style={styles.condition}>
        <Icon name={tones[tone].icon} size={18} color={tones[tone].text} />
        <Text variant="label" tone={tone} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="caption" muted={cell.isMet}>
        {reasonOf(cell)}
      </Text>
    </Card>
  );
}

/** A device's row of the matrix. Its four cells fold into two lines on a phone. */
export function DeviceRow({row}) {
  const {assetNo, location} = row.device.values;
  return (
    <Board title={nameOf(row.device)} aside={<Chip {...readinessChip(row)} />}>
      <Text variant="caption" muted style={styles.where}>
        {joinParts(assetNo, location)}
      </Text>
      <Grid minWidth={170}>
        {row.cells.map((cell) => (
          <Cell key={cell.condition} row={row} cell={cell} />
        ))}
      </Grid>
    </Board>
  );
}

const styles = StyleSheet.create({
  where: {marginTop: -space.sm, paddingHorizontal: space.xs},
  cell: {flexGrow: 1, gap: space.xs},
  condition: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  title: {flexShrink: 1},
});
