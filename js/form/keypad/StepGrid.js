import {memo, useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Icon} from '../../controls/Icon';
import {GridHeadings, GridLine} from '../../controls/TableGrid';
import {Text} from '../../controls/Text';
import {Touchable} from '../../controls/Touchable';
import {spokenName} from '../../controls/Wording';
import {t} from '../../locale/Locale';
import {chipOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {useSteadyLabQuery} from '../../store/LabQuery';
import {colors, tones} from '../../theme/Colors';
import {sizes, space} from '../../theme/Theme';
import {groupBy} from '../../utilities/Lists';

const ROOM_ABOVE = 160;

const Cell = memo(function StepCell({step, record, value, isCurrent, onPick}) {
  const chip = record && chipOf(record);
  const text = record?.values.value ?? value;
  return (
    <Touchable
      label={spokenName(step.name, step.detail, text, chip?.label)}
      aria-current={isCurrent}
      onPress={() => onPick(step, record)}
      style={[styles.cell, chip && {backgroundColor: tones[chip.tone].fill}, isCurrent && styles.current]}>
      {chip && <Icon name={tones[chip.tone].icon} size={14} color={tones[chip.tone].text} />}
      <Text variant="caption" tone={chip?.tone} numberOfLines={1}>
        {text}
      </Text>
    </Touchable>
  );
});

/** All of a walk's steps by their `row` and `column`. */
export function StepGrid({walk, steps, columns}) {
  const {
    left: [current],
    saved,
    typed,
  } = useStore(walk);
  const go = useGo();
  const scroller = useRef(null);
  const tops = useRef({});
  const pick = useCallback((step, record) => (record ? go.open(record) : walk.jumpTo(step)), [go, walk]);
  // A later entry can change an earlier one's verdict.
  const ids = [...saved.values()].map(({id}) => id);
  const records = useSteadyLabQuery(
    (lab) => lab.read((scope) => scope.records.getMany(ids, {withoutLinks: true})),
    ids,
  );
  const recordOf = (step) => records?.find(({id}) => id === saved.get(step)?.id);
  const widths = [4, ...columns.map(() => 3)];

  useEffect(() => {
    scroller.current.scrollTo({y: Math.max(0, (tops.current[current.row] ?? 0) - ROOM_ABOVE)});
  }, [current.row]);

  const drawCell = (step) =>
    step && (
      <Cell
        step={step}
        record={recordOf(step)}
        value={typed.get(step)?.value}
        isCurrent={step === current}
        onPick={pick}
      />
    );
  return (
    <View role="group" aria-label={t('keypad.all')} style={styles.grid}>
      <GridHeadings widths={widths} labels={['', ...columns]} />
      <ScrollView ref={scroller} contentContainerStyle={styles.rows}>
        {[...groupBy(steps, ({row}) => row)].map(([row, own]) => (
          <View key={row} onLayout={({nativeEvent: {layout}}) => (tops.current[row] = layout.y)}>
            <GridLine
              widths={widths}
              style={styles.line}
              cells={[
                <Text variant="caption">{row}</Text>,
                ...columns.map((column) => drawCell(own.find((step) => step.column === column))),
              ]}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, gap: space.xs, paddingLeft: space.md, paddingVertical: space.xs},
  rows: {gap: space.xs},
  line: {alignItems: 'center'},
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: space.sm,
  },
  current: {borderWidth: 2, borderColor: colors.outline, backgroundColor: colors.selected},
});
