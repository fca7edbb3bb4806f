import {t} from '../locale/Locale';

/** "Expected 4.5 to 5.5 %", or nothing for an item that is not judged. */
export function expectationOf({min, max, unit = '', expected}) {
  const key = (expected && 'choice') || (min && max && 'between') || (min && 'atLeast') || (max && 'atMost');
  return key && t(`checklists.expected.${key}`, {min, max, unit, expected}).trim();
}
