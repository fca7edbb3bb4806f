import {valueOf} from '../definitions/Values';
import {setValues} from '../writing/Assess';

/**
 * Asks for the PIN of each signature that a record is gaining, and lists in its `confirmedByPin` those that had one.
 * A type's `signatures(record)` rule gives, for each operator field that is signed, what tells that signing from
 * another, such as its time. Says whether it gains any.
 */
export function confirmSignatures(scope, before, after) {
  let gainsOne = false;
  for (const signaturesOf of scope.rules('signatures', after.type)) {
    const [earlier, signed] = [before ? signaturesOf(before) : {}, signaturesOf(after)];
    const isNew = (key) => signed[key] !== earlier[key] || valueOf(after, key) !== valueOf(before, key);
    const isConfirmed = (key) =>
      isNew(key) ? scope.requirePin(valueOf(after, key), 'sign') : before.values.confirmedByPin?.includes(key);
    const keys = Object.keys(signed).filter((key) => signed[key]);
    setValues(after, {confirmedByPin: keys.filter(isConfirmed)});
    gainsOne ||= keys.some(isNew);
  }
  return gainsOne;
}
