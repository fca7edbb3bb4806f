import {formatInstant} from '../../locale/Formats';
import {t} from '../../locale/Locale';

// An audit entry's words, which the screens and the exports share.

// Whatever a subject's own rules set is audited as a `state_change`, even a pin's place on the map.
export const actionOf = ({action, isOfStatus}) =>
  t(
    action === 'state_change'
      ? `form.history.${isOfStatus ? 'statusChanged' : 'updated'}`
      : `form.history.actions.${action}`,
  );

export const aboutOf = ({noun, name}) => (name === noun ? noun : `${noun}: ${name}`);

export const authorOf = ({operatorName, signerName}) =>
  signerName ? t('history.enteredFor', {operatorName, signerName}) : operatorName;

export const changeLinesOf = ({changes}) =>
  changes.map(({label, from, to}) =>
    t(from ? 'form.history.changed' : 'form.history.set', {label, from, to: to || t('form.history.blank')}),
  );

export const firstValueLinesOf = ({firstValues = []}) => firstValues.map(({label, value}) => `${label}: ${value}`);

export const reasonOf = ({reason}) => reason && t('form.history.reason', {reason});

export const clockNoteOf = ({clockBehind, isClockConfirmed}) =>
  clockBehind && t(`history.clock.${isClockConfirmed ? 'confirmed' : 'behind'}`, {when: formatInstant(clockBehind)});
