import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useMeasuredWidth} from '../../controls/MeasuredWidth';
import {Text} from '../../controls/Text';
import {formatShortDay} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {colors, tones} from '../../theme/Colors';
import {space} from '../../theme/Theme';
import {joinParts} from '../../utilities/Text';
import {GRID_MARKS, gridBands, gridCellText, gridLegend} from '../TaskGrid';

const WEEK = 7;
const NAME_CELLS = 3;
const LETTER_WIDTH = 8.5;
const HALF_MONTH = 16;
const ROOM_FOR_HALF_MONTH = 680;

const fillOf = (cell) => cell && {backgroundColor: tones[GRID_MARKS[cell.mark].tone].fill};

function Cell({cell, day, name}) {
  const label = cell && joinParts(name, formatShortDay(day), t(`monthEnd.marks.${cell.mark}`), cell.text ?? cell.by);
  return (
    <View
      {...(cell && {accessible: true, role: 'img', 'aria-label': label})}
      style={[styles.cell, day && styles.box, fillOf(cell)]}>
      {cell && (
        <Text variant="caption" tone={GRID_MARKS[cell.mark].tone} style={styles.centred}>
          {gridCellText(cell)}
        </Text>
      )}
    </View>
  );
}

/** Answers need more room than initials, and a word or a figure must not break. */
function daysThatFit({rows}, width) {
  const words = rows.flatMap(({cells}) => cells.flatMap((cell) => (cell?.text ? gridCellText(cell).split(' ') : [])));
  const letters = words.reduce((most, {length}) => Math.max(most, length), 0);
  return width > 0 ? Math.max(1, Math.floor((width * WEEK) / (WEEK + NAME_CELLS) / (letters * LETTER_WIDTH))) : WEEK;
}

/** Tasks by days. It wraps, a week or half a month to a band, so that no gap is out of sight to one side. */
export function GridView({grid, period}) {
  const {fontScale} = useWindowDimensions();
  const [width, onLayout] = useMeasuredWidth();
  const most = width > ROOM_FOR_HALF_MONTH * fontScale ? HALF_MONTH : WEEK;
  const length = Math.min(most, daysThatFit(grid, width / fontScale));
  const nameStyle = [styles.name, {flex: (NAME_CELLS * length) / most}];
  const places = Array.from({length}, (_, place) => place);

  return (
    <View onLayout={onLayout} style={styles.bands}>
      {gridBands(grid, period, length).map(({days, rows}) => (
        <View key={days[0]} style={styles.band}>
          <View aria-hidden style={styles.row}>
            <View style={nameStyle} />
            {places.map((place) => (
              <Text key={place} variant="caption" tone="info" style={[styles.cell, styles.centred]}>
                {days[place] && Number(days[place].slice(8))}
              </Text>
            ))}
          </View>
          {rows.map(({name, cells}, index) => (
            <View key={index} style={styles.row}>
              <Text variant="caption" style={nameStyle}>
                {name}
              </Text>
              {places.map((place) => (
                <Cell key={place} cell={cells[place]} day={days[place]} name={name} />
              ))}
            </View>
          ))}
        </View>
      ))}
      <Text variant="caption" muted>
        {gridLegend(grid)}
      </Text>
    </View>
  );
}

/** The same at a glance: a strip of days for each task. */
export const GridStrips = ({grid}) =>
  grid.rows
    .filter(({cells}) => cells.some(Boolean))
    .map(({name, cells}, index) => (
      <View key={index} style={styles.band}>
        <Text variant="caption" muted>
          {t('monthEnd.timesDone', {name, count: cells.filter((cell) => cell?.mark === 'done').length})}
        </Text>
        <View aria-hidden style={styles.row}>
          {cells.map((cell, day) => (
            <View key={day} style={[styles.tick, cell && {backgroundColor: tones[GRID_MARKS[cell.mark].tone].line}]} />
          ))}
        </View>
      </View>
    ));

const styles = StyleSheet.create({
  bands: {gap: space.md},
  band: {gap: 2},
  row: {flexDirection: 'row', gap: 2},
  name: {minWidth: 0, alignSelf: 'center'},
  cell: {flex: 1, minWidth: 0, justifyContent: 'center'},
  box: {minHeight: 30, borderRadius: space.xs, backgroundColor: colors.board},
  centred: {textAlign: 'center'},
  tick: {flex: 1, height: 16, borderRadius: 2, backgroundColor: colors.divider},
});
