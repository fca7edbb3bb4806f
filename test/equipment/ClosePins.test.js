import {pinTouched} from '../../js/equipment/map/PinShape';
import {WHOLE_PLAN} from '../../js/equipment/map/Viewport';

// Their tips are at 0 and 20 points across, and the second is drawn over the first.
const PINS = [
  {x: 0.5, y: 0.5},
  {x: 0.55, y: 0.5},
];
const STAGE = {plan: {width: 400, height: 400}};

test.each([
  ['the middle of the first', 0, -25, 0],
  ['the tip of the first', 2, -2, 0],
  ['where the second covers the first', 8, -25, 1],
  ['beside the second', 42, -25, 1],
])('a touch on %s means the pin that shows there', (where, x, y, index) => {
  expect(pinTouched(STAGE, WHOLE_PLAN, PINS, {x, y})).toBe(index);
});
