import {afterKey} from '../../js/controls/KeypadKeys';

test.each([
  ['8 point 5', '8.5'],
  ['sign 8 0', '-80'],
  ['8 0 sign', '-80'],
  ['8 0 sign sign', '80'],
  ['point 5', '0.5'],
  ['sign point 5', '-0.5'],
  ['4 point 5 point 1', '4.51'],
  ['0 0 7', '7'],
  ['0 point 0 7', '0.07'],
  ['4 5 back', '4'],
  ['sign 4 clear back', ''],
  ['1 2 3 4 5 6 7 8 9 1', '123456789'],
])('the keys %s type “%s”', (keys, typed) => {
  expect(keys.split(' ').reduce(afterKey, undefined)).toBe(typed);
});

test.each([
  [' 4,5 ', '-4,5'],
  ['−20', '20'],
  ['+4', '-4'],
  [-70, '70'],
])('the ± key turns a typed or pasted “%s” into “%s”', (typed, turned) => {
  expect(afterKey(typed, 'sign')).toBe(turned);
});
