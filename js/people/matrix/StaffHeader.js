import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../controls/Avatar';
import {IconButton} from '../../controls/IconButton';
import {Text} from '../../controls/Text';
import {useGo} from '../../shell/Go';
import {useShortName} from '../../shell/OperatorSwitch';
import {space} from '../../theme/Theme';

export function StaffHeader({staff, onLayout}) {
  const go = useGo();
  const shortNameOf = useShortName();
  return (
    <View style={styles.header} onLayout={onLayout}>
      {staff.map(({id, name}) => (
        <View key={id} style={styles.person}>
          <Avatar initials={shortNameOf({id}).initials} label={name} onPress={() => go.to('Person', {id})} />
          <Text variant="caption" numberOfLines={1} style={styles.name}>
            {shortNameOf({id}).short}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Turns through the staff when they do not all fit across the screen. */
export function StaffPager({from, to, total, onTurn}) {
  const {t} = useTranslation();
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('people.matrix.previous')}
        disabled={from === 0}
        onPress={() => onTurn(-1)}
      />
      <Text variant="label">{t('people.matrix.shown', {first: from + 1, last: to, total})}</Text>
      <IconButton
        icon="chevron-right"
        label={t('people.matrix.next')}
        disabled={to === total}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: space.xs, paddingTop: space.xs},
  person: {flex: 1, alignItems: 'center'},
  name: {maxWidth: '100%'},
  pager: {flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
