import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {t} from '../../locale/Locale';
import {useLeaveGuard} from '../../shell/LeaveGuard';
import {joinParts} from '../../utilities/Text';
import {typedFor} from './Walk';

// A spinner that came sooner would only flash, and drawing it would hold up the save.
const SLOW_SAVE_MS = 200;

function useSlowSave(walk) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    let timer;
    return walk.subscribe(({isSaving}, before) => {
      if (isSaving && !before.isSaving) {
        timer = setTimeout(() => setSlow(true), SLOW_SAVE_MS);
      } else if (!isSaving) {
        clearTimeout(timer);
        setSlow(false);
      }
    });
  }, [walk]);
  return isSlow;
}

/** Skip and Save. After the last step they leave the screen. */
export function WalkButtons({walk, canSkip, isWaiting, write}) {
  const {toast} = useFeedback();
  const isSlow = useSlowSave(walk);
  const isLast = useStore(walk, ({left}) => left.length === 1);
  const hasNumber = useStore(walk, (now) => /\d/.test(typedFor(now, now.left[0]).value));
  const leave = useLeaveGuard(useStore(walk, (now) => now.left.some((step) => typedFor(now, step).value)));

  function finish(ending) {
    if (ending) {
      toast(joinParts(t('keypad.saved', ending), ending.skipped > 0 && t('keypad.skipped', {skipped: ending.skipped})));
      leave();
    }
  }

  return (
    <>
      {canSkip && (
        <Button kind="outlined" label={t('keypad.skip')} disabled={isSlow} onPress={() => finish(walk.skip())} />
      )}
      <Button
        label={t(isLast ? 'keypad.saveAndFinish' : 'keypad.saveAndNext')}
        disabled={isWaiting || !hasNumber}
        busy={isSlow}
        onPress={() => {
          walk.save(write).then(finish);
        }}
      />
    </>
  );
}
