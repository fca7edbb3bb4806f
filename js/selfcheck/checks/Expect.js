import {RuleError} from '../../utilities/Errors';

/** Where the checks work. Nothing of the lab's lies here. */
export const SCRATCH = 'cache/selfcheck';

/** Text that shows up a wrong encoding or wrong quoting. */
export const SAMPLE_TEXT = "Kühlschrank 冰箱 ثلاجة −80 °C 🧪 O'Neil";

/** Fails a check with the sentence `selfcheck.faults.<fault>`. */
export function insist(holds, fault) {
  if (!holds) {
    throw new RuleError(`selfcheck.faults.${fault}`);
  }
}

export const sameBytes = (one, other) => one?.length === other.length && other.every((byte, n) => byte === one[n]);
