import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {ItemCard} from '../../controls/ItemCard';
import {Text} from '../../controls/Text';
import {hasPin} from '../../records/pins/PinQueries';
import {FEWEST_DIGITS, MOST_DIGITS} from '../../records/pins/Verifier';
import {LabScreen} from '../../shell/LabScreen';
import {LinkCard} from '../../shell/LinkCard';
import {useLab, useLabState} from '../../store/LabContext';
import {ClearingNotice} from './ClearingNotice';
import {PinSheet} from './PinSheet';

const ASKED_FOR = {
  switch: 'account-switch-outline',
  sign: 'draw-pen',
  idle: 'timer-sand',
  takeBack: 'account-eye-outline',
};

function useOwnPin() {
  const {t} = useTranslation();
  const operator = useLabState((state) => state.operator);
  const isSet = useLabState((state) => hasPin(state, state.operator.id));
  return {operator, isSet, status: t(isSet ? 'pins.isSet' : 'pins.isNotSet', operator)};
}

function NewPin({operator, onAnswer}) {
  const {t} = useTranslation();
  const [{first, differed}, setTyped] = useState({});

  function enter(pin) {
    if (pin === first) {
      onAnswer(pin);
    } else {
      setTyped(first ? {differed: true} : {first: pin});
    }
  }

  return (
    <PinSheet
      title={t('pins.choose', operator)}
      message={t(first ? 'pins.repeat' : 'pins.digits', {fewest: FEWEST_DIGITS, most: MOST_DIGITS})}
      problem={differed && t('pins.differs')}
      label={t(first ? 'common.save' : 'pins.next')}
      onEnter={enter}
      onClose={() => onAnswer(null)}
    />
  );
}

/** Route `Pin`: the current operator's own. */
export function PinScreen() {
  const {t} = useTranslation();
  const {pins} = useLab();
  const {attempt, open, toast} = useFeedback();
  const {operator, isSet, status} = useOwnPin();

  async function choose() {
    const pin = await open(NewPin, {operator});
    if (pin) {
      await attempt(() => pins.set(pin).then(() => toast(t('pins.saved'))));
    }
  }

  const remove = () => attempt(() => pins.remove().then(() => toast(t('pins.removed'))));

  return (
    <LabScreen
      title={t('pins.title')}
      footer={
        <>
          {isSet && <Button kind="outlined" danger label={t('pins.remove')} onPress={remove} />}
          <Button label={t(isSet ? 'pins.change' : 'pins.set')} onPress={choose} />
        </>
      }>
      <ItemCard
        icon={isSet ? 'lock-check-outline' : 'lock-open-outline'}
        tone={isSet ? 'done' : undefined}
        title={status}
      />
      <ClearingNotice owner={operator} />
      <Board title={t('pins.askedFor.title')}>
        {Object.entries(ASKED_FOR).map(([why, icon]) => (
          <ItemCard key={why} icon={icon} title={t(`pins.askedFor.${why}`)} />
        ))}
      </Board>
      <Text muted>{t('pins.proves')}</Text>
    </LabScreen>
  );
}

export function PinCard() {
  const {t} = useTranslation();
  return <LinkCard icon="dialpad" title={t('pins.title')} subtitle={useOwnPin().status} to="Pin" />;
}
