import {StyleSheet, View} from 'react-native';
import {Icon} from '../../controls/Icon';
import {Text} from '../../controls/Text';
import {Touchable} from '../../controls/Touchable';
import {spokenName} from '../../controls/Wording';
import {useGo} from '../../shell/Go';
import {useReadOnly} from '../../store/LabContext';
import {tones} from '../../theme/Colors';
import {fonts, radius, sizes, space} from '../../theme/Theme';
import {statusChip} from '../Coverage';
import {AUTHORIZATION} from '../PersonStanding';

const SPELT_OUT = ['partly', 'expiring', 'lapsed', 'revoked'];

function Cell({status, about, onPress}) {
  const {tone, label} = statusChip(status);
  const look = tones[tone];
  const style = [styles.cell, {backgroundColor: look.fill}];
  const face = (
    <>
      <Icon name={look.icon} size={20} color={look.text} />
      {SPELT_OUT.includes(status) && (
        <Text tone={tone} style={styles.word}>
          {label}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Touchable label={spokenName(about, label)} onPress={onPress} style={style}>
      {face}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={spokenName(about, label)} style={style}>
      {face}
    </View>
  );
}

/** A cell opens the record behind it. An empty one starts an authorization from `prefill`. */
export function MatrixRow({name, detail, staff, cells, prefill}) {
  const go = useGo();
  const readOnly = useReadOnly();
  const authorize = (person) => !readOnly && (() => go.add(AUTHORIZATION, {...prefill, person: person.id}));
  return (
    <View style={styles.row}>
      <View style={styles.names}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" muted>
          {detail}
        </Text>
      </View>
      <View style={styles.cells}>
        {cells.map(({status, record}, index) => (
          <Cell
            key={staff[index].id}
            status={status}
            about={spokenName(staff[index].name, name)}
            onPress={status === 'none' ? authorize(staff[index]) : () => go.open(record)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.xs, paddingBottom: space.xs},
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
  },
  cells: {flexDirection: 'row', gap: space.xs},
  cell: {flex: 1, minHeight: sizes.target, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card},
  word: {fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14},
});
