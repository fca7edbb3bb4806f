import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Banner} from '../controls/Banner';
import {EmptyState} from '../controls/EmptyState';
import {percentOf} from '../controls/Progress';
import {Ring} from '../controls/Ring';
import {Screen} from '../controls/Screen';
import {Text} from '../controls/Text';
import {errorText, t} from '../locale/Locale';
import {colors} from '../theme/Colors';

/**
 * A Screen that shows its job's progress in place of its content, and a failure above it.
 * The stages' names lie under the key `stages` in js/locale, and any advice on an error under `<its key>Advice`.
 */
export function JobScreen({job: {progress, error, cancel}, stages, title, ...screen}) {
  if (!progress) {
    const advice = error && t(`${error.key}Advice`, {defaultValue: ''});
    const words = advice ? {title: errorText(error), message: advice} : {message: error && errorText(error)};
    return <Screen title={title} top={error && <Banner tone="problem" {...words} />} {...screen} />;
  }

  const {stage, fraction} = progress;
  const label = t(`${stages}.${stage}`);
  const isLastStep = fraction === undefined;
  return (
    <Screen title={title}>
      <View style={styles.middle}>
        {isLastStep ? (
          <ActivityIndicator size="large" color={colors.outline} aria-label={label} />
        ) : (
          <Ring size={120} fraction={fraction} label={label}>
            <Text variant="figure">{t('jobs.percent', {percent: percentOf(fraction)})}</Text>
          </Ring>
        )}
        {/* In the footer, Cancel would take the second half of the double tap that began the job. */}
        <EmptyState
          title={label}
          message={t('jobs.keepOpen')}
          action={!isLastStep && cancel && {kind: 'outlined', label: t('common.cancel'), onPress: cancel}}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
