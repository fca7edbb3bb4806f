import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {Text} from '../controls/Text';
import {nameOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {SectionSwitch, useSections} from '../shell/SectionSwitch';
import {useLabQuery} from '../store/LabQuery';
import {groupBy} from '../utilities/Lists';
import {slotNameOf} from './Slots';

/** With nothing to read at this time of day: the rounds still to come, and the readings whose time went by. */
export function BetweenRounds({onStartEarly}) {
  const {t} = useTranslation();
  const go = useGo();
  const sections = useSections();
  const {later = [], passed = [], tonight = []} = useLabQuery((lab) => lab.environment.pending()) ?? {};
  return (
    <>
      <SectionSwitch sections={sections} />
      <EmptyState
        compact={later.length + tonight.length + passed.length > 0}
        icon="thermometer-check"
        title={t('environment.round.nothingNow')}
        message={t('environment.round.recheckHint')}
        action={{label: t('environment.round.recheck'), onPress: () => go.add('environment')}}
      />
      {later.length + tonight.length > 0 && (
        <Board title={t('environment.round.later')}>
          {[...groupBy(later, (item) => item.part)].map(([slot, items]) => (
            <ItemCard
              key={slot}
              chevron
              icon="clock-outline"
              title={slotNameOf(items[0])}
              subtitle={t('environment.round.takeEarly', {count: items.length})}
              caption={items.some((item) => item.status === 'overdue') && t('environment.round.clearsOverdue')}
              onPress={() => onStartEarly(slot)}
            />
          ))}
          {tonight.length > 0 && (
            <ItemCard
              icon="weather-night"
              title={slotNameOf(tonight[0])}
              subtitle={t('environment.round.tonight', {count: tonight.length})}
            />
          )}
        </Board>
      )}
      {passed.length > 0 && (
        <Board title={t('environment.round.passed')} aside={passed.length}>
          <Text variant="caption" muted>
            {t('environment.round.passedHint')}
          </Text>
          {passed.map((item) => (
            <ItemCard
              key={item.id}
              chevron
              title={nameOf(item.record)}
              subtitle={slotNameOf(item)}
              onPress={() => go.add('environment', {limit: item.record.id, slot: item.part})}
            />
          ))}
        </Board>
      )}
    </>
  );
}
