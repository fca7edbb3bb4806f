import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {EmptyState} from '../../controls/EmptyState';
import {IconButton} from '../../controls/IconButton';
import {PagedList} from '../../form/PagedList';
import {typeOf} from '../../records/definitions/Definitions';
import {useGo} from '../../shell/Go';
import {LabScreen} from '../../shell/LabScreen';
import {useLabPages} from '../../store/LabQuery';
import {cycleTitleOf, lengthTextOf} from './CycleText';
import {PauseCard} from './PauseCard';
import {SourceCard} from './SourceCard';

async function loadCycle(lab, type) {
  const cycle = (await lab.schedules.cycles()).find((one) => one.type === type);
  return {cycle, items: cycle.sources};
}

/** Route `Cycle`: `{type}`. */
export function CycleScreen({route}) {
  const {type} = route.params;
  const {t} = useTranslation();
  const go = useGo();
  const pages = useLabPages((lab) => loadCycle(lab, type), [type]);
  const {cycle} = pages;
  const change = {recordType: type, cycleName: cycleTitleOf(type)};
  const showHistory = () => go.to('Records', {filter: {of: 'cycle', subject: type}});
  const drawSource = (source) => <SourceCard key={source.id} cycle={cycle} source={source} />;
  return (
    <LabScreen
      title={change.cycleName}
      subtitle={cycle && lengthTextOf(cycle)}
      actions={<IconButton icon="history" label={t('workbench.cycles.history')} onPress={showHistory} />}
      scroll={false}
      footer={
        cycle && (
          <>
            <Button
              kind="outlined"
              label={t('workbench.cycles.pauseAll')}
              onPress={() => go.add('cycle.pause', change)}
            />
            {Boolean(cycle.days) && (
              <Button
                label={t('workbench.cycles.change')}
                onPress={() => go.add('cycle.length', {...change, days: String(cycle.days)})}
              />
            )}
          </>
        )
      }>
      <PagedList
        pages={pages}
        keyOf={(source) => source.id}
        drawItem={drawSource}
        header={
          cycle?.pauses.length > 0 && (
            <Board title={t('workbench.cycles.pauses')}>
              {cycle.pauses.map((pause) => (
                <PauseCard key={pause.id} pause={pause} />
              ))}
            </Board>
          )
        }
        empty={
          <EmptyState
            icon={typeOf(type).icon}
            title={t('workbench.cycles.dormant')}
            message={t('workbench.cycles.about')}
          />
        }
      />
    </LabScreen>
  );
}
