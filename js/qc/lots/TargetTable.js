import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Input} from '../../controls/Input';
import {LongBoard} from '../../controls/LongBoard';
import {GridHeadings, GridLine, useGridFit} from '../../controls/TableGrid';
import {Text} from '../../controls/Text';
import {errorText} from '../../locale/Locale';
import {textOf} from '../../records/definitions/Describe';
import {space} from '../../theme/Theme';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {targetText} from '../Wording';

const WIDE = [200, 150, 120, 120];
const NARROW = [130, 100, 100];
const KEYS = ['targetMean', 'targetSd'];

/** The new mean and SD of each series. Rows with a problem come first, and then those that a sheet left blank. */
export function TargetTable({rows, problems, found, onChange}) {
  const {t} = useTranslation();
  const [isWide, onLayout] = useGridFit(WIDE);
  const widths = isWide ? WIDE : NARROW;
  const placeOf = ({series}) => textOf(series, 'device') || textOf(series, 'group');
  const hasPlaces = distinct(rows.map(placeOf)).length > 1;
  const problemsOf = ({series}) => KEYS.map((key) => problems[`${series.id} ${key}`]);
  const rankOf = (row) => (problemsOf(row).some(Boolean) ? 0 : 1 + Number(found.has(row.series.id)));
  const labels = ['control', ...(isWide ? ['present'] : []), ...KEYS].map((key) => t(`qc.lots.columns.${key}`));

  function drawRow(row, index) {
    const {id, values} = row.series;
    const name = joinParts(values.analyte, values.level, hasPlaces && placeOf(row));
    const problem = problemsOf(row).find(Boolean);
    const present = (
      <Text variant="caption" muted>
        {targetText(values.targetMean, values.targetSd, values.unit)}
      </Text>
    );
    const cells = [
      <>
        <Text variant="label">{name}</Text>
        {!isWide && present}
      </>,
      ...(isWide ? [present] : []),
      ...KEYS.map((key, at) => (
        <Input
          key={key}
          aria-label={`${t(`qc.lots.columns.${key}`)}, ${name}`}
          {...(values.targetMean.startsWith('-') || {inputMode: 'decimal'})}
          invalid={Boolean(problemsOf(row)[at])}
          value={row[key]}
          onChangeText={(text) => onChange(id, {[key]: text})}
        />
      )),
    ];
    return (
      <View key={id} style={styles.row}>
        {index === 0 && <GridHeadings widths={widths} labels={labels} />}
        <GridLine widths={widths} cells={cells} style={styles.line} />
        {problem && (
          <Text variant="caption" tone="problem">
            {errorText(problem)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View onLayout={onLayout}>
      <LongBoard
        title={t('qc.lots.targets')}
        aside={t('keypad.position', {at: rows.filter((row) => KEYS.every((key) => row[key])).length, of: rows.length})}
        items={[...rows].sort((one, other) => rankOf(one) - rankOf(other))}
        drawItem={drawRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.sm},
  line: {alignItems: 'center'},
});
