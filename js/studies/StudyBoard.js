import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chart} from '../charts/Chart';
import {AidNote} from '../controls/AidNote';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {Card} from '../controls/Card';
import {Chip} from '../controls/Chip';
import {Facts} from '../controls/Facts';
import {Icon} from '../controls/Icon';
import {Text} from '../controls/Text';
import {textOf} from '../records/definitions/Describe';
import {isSignedOff} from '../records/definitions/SignOff';
import {tones} from '../theme/Colors';
import {space} from '../theme/Theme';
import {plotsOf} from './Plots';
import {describeStudy} from './Wording';

const Sentence = ({tone, text}) => (
  <View style={styles.sentence}>
    <Icon name={tones[tone].icon} size={20} color={tones[tone].text} />
    <Text style={styles.words}>{text}</Text>
  </View>
);

const PartCard = ({title, chip, sentences, facts}) => (
  <Card>
    {Boolean(title) && (
      <View style={styles.head}>
        <Text variant="label">{title}</Text>
        {chip && <Chip {...chip} />}
      </View>
    )}
    {sentences.map((sentence, index) => (
      <Sentence key={index} {...sentence} />
    ))}
    {facts.length > 0 && <Facts rows={facts} />}
  </Card>
);

const PlotCard = ({title, legend, spec}) => (
  <Card>
    <Text variant="label">{title}</Text>
    <Chart spec={spec} label={title} />
    <Text variant="caption" muted>
      {legend}
    </Text>
  </Card>
);

/** What a study's results show: the finding, the figures, the plots and the method. */
export function StudyBoard({record}) {
  const {t} = useTranslation();
  const [{finding, parts, method}, plots] = useMemo(() => [describeStudy(record), plotsOf(record)], [record]);
  const saysMore = ({sentences, facts}) => facts.length > 0 || sentences.some(({text}) => text !== finding.message);
  return (
    <Board title={t('studies.shows')} aside={textOf(record, 'study')}>
      {record.hasNewQc && (
        <Banner tone="warning" message={t(`studies.newQc.${isSignedOff(record) ? 'signed' : 'draft'}`)} />
      )}
      <Banner {...finding} />
      {parts.filter(saysMore).map((part, index) => (
        <PartCard key={index} {...part} />
      ))}
      {plots.map((plot, index) => (
        <PlotCard key={index} {...plot} />
      ))}
      <Text variant="caption" muted style={styles.method}>
        {method}
      </Text>
      <AidNote />
    </Board>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  sentence: {flexDirection: 'row', gap: space.sm},
  words: {flex: 1},
  method: {paddingHorizontal: space.xs},
});
