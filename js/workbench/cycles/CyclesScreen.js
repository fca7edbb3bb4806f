import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {Text} from '../../controls/Text';
import {typeOf} from '../../records/definitions/Definitions';
import {LabScreen} from '../../shell/LabScreen';
import {LinkCard} from '../../shell/LinkCard';
import {useLabQuery} from '../../store/LabQuery';
import {cycleTitleOf, lengthTextOf, pausedChip} from './CycleText';

function CycleBoard({title, cycles}) {
  return (
    cycles.length > 0 && (
      <Board title={title} aside={cycles.length}>
        {cycles.map((cycle) => (
          <LinkCard
            key={cycle.type}
            icon={typeOf(cycle.type).icon}
            title={cycleTitleOf(cycle.type)}
            subtitle={lengthTextOf(cycle)}
            chip={cycle.isPaused ? pausedChip() : undefined}
            to="Cycle"
            params={{type: cycle.type}}
          />
        ))}
      </Board>
    )
  );
}

export function CyclesScreen() {
  const {t} = useTranslation();
  const cycles = useLabQuery((lab) => lab.schedules.cycles()) ?? [];
  return (
    <LabScreen title={t('workbench.cycles.title')}>
      <Text muted>{t('workbench.cycles.about')}</Text>
      <CycleBoard title={t('workbench.cycles.running')} cycles={cycles.filter(({sources}) => sources.length > 0)} />
      <CycleBoard title={t('workbench.cycles.dormant')} cycles={cycles.filter(({sources}) => sources.length === 0)} />
    </LabScreen>
  );
}

export function CyclesLink() {
  const {t} = useTranslation();
  return (
    <LinkCard
      icon={typeOf('cycle').icon}
      title={t('workbench.cycles.title')}
      subtitle={t('workbench.cycles.hint')}
      to="Cycles"
    />
  );
}
