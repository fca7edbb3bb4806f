import {StyleSheet, View} from 'react-native';
import {Board} from '../controls/Board';
import {Card} from '../controls/Card';
import {Chip} from '../controls/Chip';
import {Grid} from '../controls/Grid';
import {Icon} from '../controls/Icon';
import {Text} from '../controls/Text';
import {spokenName} from '../controls/Wording';
import {CALIBRATION} from '../equipment/standing/Calibration';
import {t} from '../locale/Locale';
import {besideName, nameOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {tones} from '../theme/Colors';
import {space} from '../theme/Theme';
import {reasonOf} from './Readiness';

const toneOf = (isGood) => (isGood ? 'done' : 'problem');

export const readinessChip = ({isReady}) => ({
  tone: toneOf(isReady),
  label: t(isReady ? 'poct.ready' : 'poct.notReady'),
});

const evidenceOf = ({device}, {condition, record}) =>
  record
    ? {open: record}
    : {route: 'Equipment', params: {id: device.id, tab: condition === 'calibration' ? condition : undefined}};

/** A cell leads to its evidence or, when it fails outside Inspection, to where that is put right. */
function Cell({row, cell}) {
  const go = useGo();
  const remedy = !useReadOnly() && cell.remedy;
  const tone = toneOf(cell.isMet);
  // The first condition also fails for whatever else makes the device itself unfit.
  const isWider = cell.condition === 'calibration' && cell.problems?.some(({remedy: own}) => own?.add !== CALIBRATION);
  const title = t(isWider ? 'poct.device' : `poct.${cell.condition}.title`);
  return (
    <Card
      tone={cell.isMet ? undefined : tone}
      label={spokenName(title, reasonOf(cell), t(cell.isMet ? 'poct.met' : 'poct.notMet'))}
      {...go.link((way) => way.follow(remedy || evidenceOf(row, cell)))}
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
  const where = besideName(row.device, 'assetNo', 'location');
  return (
    <Board title={nameOf(row.device)} aside={<Chip {...readinessChip(row)} />}>
      {Boolean(where) && (
        <Text variant="caption" muted style={styles.where}>
          {where}
        </Text>
      )}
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
