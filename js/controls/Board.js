import {isValidElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme/Theme';
import {Button} from './Button';
import {Progress} from './Progress';
import {Text} from './Text';
import {figureText, isGiven} from './Wording';

export function Board({title, aside, progress, action, children}) {
  return (
    <View style={styles.board}>
      {isGiven(title) && (
        <View style={styles.head}>
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} variant="heading" tone="info" style={styles.title}>
              {title}
            </Text>
            {isGiven(aside) && <Aside>{aside}</Aside>}
          </View>
          {isGiven(progress) && <Progress fraction={progress} label={title} />}
        </View>
      )}
      {children}
      {Boolean(action) && <Button kind="text" {...action} />}
    </View>
  );
}

function Aside({children}) {
  return isValidElement(children) ? (
    <View>{children}</View>
  ) : (
    <Text variant="caption" muted style={styles.aside}>
      {figureText(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  board: {
    gap: space.sm,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.board,
    backgroundColor: colors.board,
  },
  head: {gap: space.sm, paddingHorizontal: space.xs, paddingVertical: 2},
  titles: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
  title: {flexGrow: 1, flexBasis: 130, maxWidth: '100%'},
  aside: {flexShrink: 1},
});
