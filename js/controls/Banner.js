import {StyleSheet, View} from 'react-native';
import {radius, space, tones} from '../theme/Theme';
import {useAnnouncement} from './Announcement';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {spokenName} from './Wording';

export function Banner({tone = 'info', title, message, action}) {
  const {fill, text, icon} = tones[tone];
  const isProblem = tone === 'problem';
  useAnnouncement(isProblem && spokenName(title, message));
  return (
    <View style={[styles.banner, {backgroundColor: fill}]}>
      <View style={styles.notice}>
        <Icon name={tone === 'neutral' ? tones.info.icon : icon} size={20} color={text} />
        <View {...(isProblem ? {role: 'alert'} : {'aria-live': 'polite'})} style={styles.texts}>
          {Boolean(title) && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text style={styles.message}>{message}</Text>}
        </View>
      </View>
      {Boolean(action) && <Button kind="outlined" danger={isProblem} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {gap: space.md, padding: space.md, borderRadius: radius.card},
  notice: {flexDirection: 'row', gap: space.sm},
  texts: {flex: 1, gap: 2},
  message: {fontSize: 14, lineHeight: 20},
});
