import {useState} from 'react';
import {AidNote} from '../controls/AidNote';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {Grid} from '../controls/Grid';
import {useInViewFirst} from '../controls/InViewFirst';
import {ItemCard} from '../controls/ItemCard';
import {Loading} from '../controls/Loading';
import {FieldInput} from '../form/inputs/FieldInput';
import {LinkInput} from '../form/inputs/LinkInput';
import {t} from '../locale/Locale';
import {readFields} from '../records/definitions/FieldReaders';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useLab, useLabState, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {readAhead} from '../store/ReadAhead';
import {groupBy} from '../utilities/Lists';

const TEST = {key: 'testId', label: 'Test', type: 'link', to: 'test_menu', required: true};
const DAY = {key: 'day', label: 'Day', type: 'date', past: true, required: true};

const readAudit = (lab, testId, day) => lab.verticalAudit.on(testId, day);

function VerticalAudit({testId, day}) {
  const go = useGo();
  const audit = useLabQuery(readAudit, [testId, day]);
  const all = audit?.sections.flatMap((section) => section.lines.map((line) => ({...line, section})));
  const drawn = useInViewFirst(all ?? [], {height: 92});
  if (!audit) {
    return <Loading />;
  }
  const doubtful = audit.sections.filter(({lines}) => lines.some(({chip}) => chip?.tone === 'problem'));
  return (
    <>
      {doubtful.length > 0 && (
        <Banner
          tone="warning"
          title={t('verticalAudit.doubtful')}
          message={doubtful.map(({title}) => title).join(', ')}
        />
      )}
      {[...groupBy(drawn, ({section}) => section)].map(([section, lines]) => (
        <Board key={section.id} title={section.title}>
          {lines.map(({title, detail, chip, record}, index) => (
            <ItemCard
              key={index}
              title={title}
              subtitle={detail}
              chip={chip}
              tone={chip?.tone === 'problem' ? 'problem' : undefined}
              {...(record && go.link((way) => way.open(record)))}
            />
          ))}
        </Board>
      ))}
      <AidNote />
    </>
  );
}

export function VerticalAuditScreen() {
  const lab = useLab();
  const today = useToday();
  const [testId, setTestId] = useState(null);
  const [day, setDay] = useState(today);
  const {problems} = readFields([DAY], {day}, {today});
  const isChosen = Boolean(testId) && !problems.day;
  const hasTests = useLabState((state) => state.counts.test_menu > 0);
  const prepare = (value) =>
    problems.day ||
    readAhead(lab, value, (reader) =>
      Promise.all([LinkInput.readAhead(reader, {value}), reader.read(readAudit, [value, day])]),
    );
  if (!hasTests) {
    return (
      <LabScreen noTyping title={t('verticalAudit.title')}>
        <EmptyState
          icon="timeline-check-outline"
          title={t('verticalAudit.noTests')}
          message={t('verticalAudit.noTestsHint')}
        />
      </LabScreen>
    );
  }
  return (
    <LabScreen
      noTyping
      title={t('verticalAudit.title')}
      actions={isChosen && <Slot name="verticalAudit.actions" testId={testId} day={day} />}>
      <Grid mostColumns={2}>
        <FieldInput field={TEST} value={testId} onChange={setTestId} onTouch={prepare} />
        <FieldInput field={DAY} value={day} problem={problems.day} onChange={setDay} />
      </Grid>
      {isChosen ? (
        <VerticalAudit testId={testId} day={day} />
      ) : (
        <EmptyState
          icon="timeline-check-outline"
          title={t('verticalAudit.choose')}
          message={t('verticalAudit.chooseHint')}
        />
      )}
    </LabScreen>
  );
}
