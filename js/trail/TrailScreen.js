import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AidNote} from '../controls/AidNote';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {Grid} from '../controls/Grid';
import {ItemCard} from '../controls/ItemCard';
import {Loading} from '../controls/Loading';
import {FieldInput} from '../form/inputs/FieldInput';
import {readFields} from '../records/FieldReaders';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useLabState, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';

const TEST = {key: 'testId', label: 'Test', type: 'link', to: 'test_menu', required: true};
const DAY = {key: 'day', label: 'Day', type: 'date', past: true, required: true};

function Trail({testId, day}) {
  const {t} = useTranslation();
  const go = useGo();
  const trail = useLabQuery((lab) => lab.trail.on(testId, day), [testId, day]);
  if (!trail) {
    return <Loading />;
  }
  const doubtful = trail.sections.filter(({lines}) => lines.some(({chip}) => chip?.tone === 'problem'));
  return (
    <>
      {doubtful.length > 0 && (
        <Banner tone="warning" title={t('trail.doubtful')} message={doubtful.map(({title}) => title).join(', ')} />
      )}
      {trail.sections.map((section) => (
        <Board key={section.id} title={section.title}>
          {section.lines.map(({title, detail, chip, record}, index) => (
            <ItemCard
              key={index}
              title={title}
              subtitle={detail}
              chip={chip}
              tone={chip?.tone === 'problem' ? 'problem' : undefined}
              onPress={record && (() => go.open(record))}
            />
          ))}
        </Board>
      ))}
      <AidNote />
    </>
  );
}

export function TrailScreen() {
  const {t} = useTranslation();
  const today = useToday();
  const [testId, setTestId] = useState(null);
  const [day, setDay] = useState(today);
  const {problems} = readFields([DAY], {day}, {today});
  const isChosen = Boolean(testId) && !problems.day;
  const hasTests = useLabState((state) => state.counts.test_menu > 0);
  if (!hasTests) {
    return (
      <LabScreen title={t('trail.title')}>
        <EmptyState icon="timeline-check-outline" title={t('trail.noTests')} message={t('trail.noTestsHint')} />
      </LabScreen>
    );
  }
  return (
    <LabScreen title={t('trail.title')} actions={isChosen && <Slot name="trail.actions" testId={testId} day={day} />}>
      <Grid>
        <FieldInput field={TEST} value={testId} onChange={setTestId} />
        <FieldInput field={DAY} value={day} problem={problems.day} onChange={setDay} />
      </Grid>
      {isChosen ? (
        <Trail testId={testId} day={day} />
      ) : (
        <EmptyState icon="timeline-check-outline" title={t('trail.choose')} message={t('trail.chooseHint')} />
      )}
    </LabScreen>
  );
}
