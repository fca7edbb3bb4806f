import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/Colors';
import {fonts, radius, sizes, space} from '../theme/Theme';
import {Icon} from './Icon';
import {steady} from './Steady';
import {Text} from './Text';
import {Touchable} from './Touchable';

const Tab = steady(function Tab({title, icon, focused, onPress}) {
  return (
    <Touchable role="tab" label={title} aria-selected={focused} filled onPress={onPress} style={styles.tab}>
      <View style={[styles.pill, focused && styles.focusedPill]}>
        <Icon name={icon} color={focused ? colors.primary : colors.onPrimary} />
      </View>
      <Text numberOfLines={1} maxFontSizeMultiplier={1.1} style={[styles.label, focused && styles.focusedLabel]}>
        {title}
      </Text>
    </Touchable>
  );
});

export function TabBar({state, descriptors, navigation, insets}) {
  function open(route, focused) {
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!focused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const {title, tabBarIconName} = descriptors[route.key].options;
          const focused = index === state.index;
          return (
            <Tab
              key={route.key}
              title={title}
              icon={tabBarIconName}
              focused={focused}
              onPress={() => open(route, focused)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center', backgroundColor: colors.primary},
  tabs: {flexDirection: 'row', width: '100%', maxWidth: sizes.sheet},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm, borderRadius: radius.card},
  pill: {width: 58, height: 30, borderRadius: 15, overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
  focusedPill: {backgroundColor: colors.selected},
  label: {color: colors.onPrimary, fontSize: 12, lineHeight: 16},
  focusedLabel: {fontFamily: fonts.semiBold},
});
