import {pngOf} from './Png';

// The demo lab's floor plan: a PNG, drawn on a grid of 100 by 140 units.

const [COLUMNS, ROWS, PIXELS_PER_UNIT] = [100, 140, 12];
const [WIDTH, HEIGHT] = [COLUMNS * PIXELS_PER_UNIT, ROWS * PIXELS_PER_UNIT];

const INKS = {
  wall: [76, 87, 97],
  room: [255, 255, 255],
  corridor: [233, 237, 238],
  bench: [196, 228, 228],
  letter: [93, 105, 117],
};

// Each area is [left, top, width, height].
const ROOMS = [
  {
    name: 'RECEPTION',
    area: [1, 1, 48, 34],
    door: [34, 35, 9, 1],
    benches: [
      [1, 12, 7, 23],
      [16, 16, 26, 7],
    ],
  },
  {
    name: 'PREPARATION',
    area: [50, 1, 49, 34],
    door: [55, 35, 9, 1],
    benches: [
      [92, 12, 7, 23],
      [57, 16, 27, 7],
    ],
  },
  {
    name: 'CORE LAB',
    area: [1, 47, 69, 52],
    door: [52, 46, 12, 1],
    benches: [
      [8, 62, 24, 11],
      [39, 62, 24, 11],
      [8, 88, 55, 7],
    ],
  },
  {
    name: 'STORE',
    area: [71, 47, 28, 52],
    door: [70, 76, 1, 9],
    benches: [
      [90, 60, 9, 11],
      [90, 73, 9, 11],
      [90, 86, 9, 11],
    ],
  },
  {
    name: 'ICU',
    area: [1, 111, 48, 28],
    door: [34, 110, 9, 1],
    benches: [
      [6, 125, 7, 14],
      [18, 125, 7, 14],
      [31, 130, 18, 9],
    ],
  },
  {
    name: 'WARD 5',
    area: [50, 111, 49, 28],
    door: [84, 110, 9, 1],
    benches: [
      [50, 130, 18, 9],
      [75, 125, 7, 14],
      [87, 125, 7, 14],
    ],
  },
];
const CORRIDORS = [
  [1, 36, 98, 10],
  [1, 100, 98, 10],
];

// A letter is strokes through the points of a grid 4 wide and 6 high, each point being two digits.
const LETTERS = {
  A: '062046 1434',
  B: '0333424130000636454433',
  C: '4130100105163645',
  D: '00063645413000',
  E: '40000646 0333',
  I: '2026 1030 1636',
  L: '000646',
  N: '06004640',
  O: '100105163645413010',
  P: '06003041423303',
  R: '06003041423303 2346',
  S: '413010010213334445361605',
  T: '0040 2026',
  U: '000516364540',
  W: '0016223640',
  5: '400002324345361605',
};
const LETTER_UNIT = 0.45;
const PEN = 0.4;

function draw() {
  // Each line of a PNG starts with a byte that names its filter, here 0 for none.
  const pixels = new Uint8Array((WIDTH + 1) * HEIGHT);
  function fill(area, ink) {
    const [left, top, width, height] = area.map((units) => Math.round(units * PIXELS_PER_UNIT));
    for (let line = top; line < top + height; line++) {
      const start = line * (WIDTH + 1) + 1 + left;
      pixels.fill(Object.keys(INKS).indexOf(ink), start, start + width);
    }
  }
  function stroke(digits, left, top) {
    const points = digits.match(/../g).map(([x, y]) => [left + x * LETTER_UNIT, top + y * LETTER_UNIT]);
    points.slice(1).forEach(([x, y], index) => {
      const [fromX, fromY] = points[index];
      for (let part = 0; part <= 1; part += 1 / 32) {
        fill([fromX + (x - fromX) * part, fromY + (y - fromY) * part, PEN, PEN], 'letter');
      }
    });
  }

  CORRIDORS.forEach((area) => fill(area, 'corridor'));
  for (const {name, area, door, benches} of ROOMS) {
    fill(area, 'room');
    fill(door, 'room');
    benches.forEach((bench) => fill(bench, 'bench'));
    [...name].forEach((letter, index) =>
      LETTERS[letter]
        ?.split(' ')
        .forEach((digits) => stroke(digits, area[0] + 3 + index * 7 * LETTER_UNIT, area[1] + 3)),
    );
  }
  return pixels;
}

export const drawFloorPlan = () => ({
  name: 'floor-plan.png',
  mime: 'image/png',
  bytes: pngOf({width: WIDTH, height: HEIGHT, palette: Object.values(INKS), lines: draw()}),
});

/** The pin for a point of the plan's grid. */
export const pinAt = (column, row) => ({x: column / COLUMNS, y: row / ROWS});
