import axe from 'axe-core';
import {expect, test} from './support/Journey';
import {routesOf, settle, TOUR, walk} from './support/Tour';

const SCREENS_PER_PART = 12;

// The last is the size at which journeys run.
const SIZES = [
  {width: 320, height: 640},
  {width: 820, height: 1180},
  {width: 390, height: 844},
];

/** Whatever reaches past the screen's sides, unless it is in a row that is made to scroll, as tabs are. */
function findOverflow() {
  const sticksOut = ({left, right, width}) => width > 0 && (left < -1 || right > window.innerWidth + 1);
  const isInRow = (element) =>
    element && (getComputedStyle(element).overflow === 'auto hidden' || isInRow(element.parentElement));
  return [...document.querySelectorAll('#app :is([dir], [role], input, svg):not([aria-hidden="true"] *, svg *)')]
    .filter((element) => sticksOut(element.getBoundingClientRect()) && !isInRow(element.parentElement))
    .map((element) => element.textContent || element.outerHTML);
}

function findBrokenWords() {
  const titles = [...document.querySelectorAll('h1:not([aria-hidden="true"] *)')].map((title) => title.firstChild);
  return titles.flatMap((title) =>
    [...title.data.matchAll(/\w+/g)].flatMap(({0: word, index}) => {
      const range = new Range();
      range.setStart(title, index);
      range.setEnd(title, index + word.length);
      return range.getClientRects().length > 1 ? word : [];
    }),
  );
}

async function findViolations() {
  async function seriousIn(part) {
    const {violations} = await window.axe.run(part, {resultTypes: ['violations'], selectors: false, elementRef: true});
    return violations
      .filter(({impact}) => ['serious', 'critical'].includes(impact))
      .flatMap(({id, nodes}) => nodes.map((node) => ({id, ...node})));
  }
  const found = [];
  for (const {id, element, html} of await seriousIn(document)) {
    // A card that a list's edge cuts shows only some of its words, so each is judged again in full view.
    element.scrollIntoView({block: 'center'});
    if ((await seriousIn(element)).some((again) => again.id === id)) {
      found.push(`${id}: ${html}`);
    }
  }
  return found;
}

async function check(page, name) {
  const misfits = async () => [...(await page.evaluate(findOverflow)), ...(await page.evaluate(findBrokenWords))];
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await settle(page);
    // A chart is drawn again only once its new width has been measured.
    await expect.configure({soft: true}).poll(misfits, `${name}, ${size.width} wide`).toEqual([]);
  }
  expect.soft(await page.evaluate(findViolations), name).toEqual([]);
}

/** A tab's tour, cut into parts that each end well within a journey's time limit. */
function partsOf(home) {
  const parts = [[]];
  for (const stop of home.beyond) {
    if (parts.at(-1).flatMap(routesOf).length >= SCREENS_PER_PART) {
      parts.push([]);
    }
    parts.at(-1).push(stop);
  }
  return parts.map((beyond, index) => [`${home.name} (${index + 1} of ${parts.length})`, {...home, beyond}]);
}

for (const [name, stop] of Object.values(TOUR).flatMap(partsOf)) {
  test(`every screen of ${name} passes axe-core, and fits a small phone and a tablet`, async ({page, phone}) => {
    test.slow();
    await phone.openDemo();
    await page.evaluate(axe.source);
    await walk(page, stop, (way) => check(page, way));
  });
}

test('so does First run, and the tour leaves out no other route', async ({page, phone}) => {
  await phone.open('/');
  await page.evaluate(axe.source);
  await check(page, 'First run');

  const [views, editors] = await page.evaluate(() => [window.screens.views, window.screens.editors].map(Object.keys));
  const toured = Object.values(TOUR).flatMap(routesOf);
  expect(editors.filter((route) => !toured.includes(route))).toEqual([]);
  expect(views.filter((route) => !routesOf(TOUR.Inspection).includes(route))).toEqual([]);
});
