export const FONT_SIZE = 11;
export const LINE_HEIGHT = 13;

// Text cannot be measured in a pure function, so each character gets a generous share of the font size.
const CHARACTER_WIDTH = 0.62 * FONT_SIZE;
const TICK_SPACING = 6;

export const widthOf = (text) => String(text ?? '').length * CHARACTER_WIDTH;

export const shortened = (text, room) =>
  widthOf(text) <= room ? text : `${text.slice(0, Math.max(0, Math.floor(room / CHARACTER_WIDTH) - 1))}…`;

/** A column of `{y}` labels moved apart between `top` and `bottom`. Those past what fits are left out. */
export function spreadDown(labels, top, bottom) {
  const column = labels
    .slice(0, Math.floor((bottom - top) / LINE_HEIGHT) + 1)
    .map((label) => ({...label}))
    .sort((a, b) => a.y - b.y);
  let floor = top;
  for (const label of column) {
    label.y = Math.max(label.y, floor);
    floor = label.y + LINE_HEIGHT;
  }
  let ceiling = bottom;
  for (const label of [...column].reverse()) {
    label.y = Math.min(label.y, ceiling);
    ceiling = label.y - LINE_HEIGHT;
  }
  return column;
}

const areApart = (left, right) => right.x - left.x >= (widthOf(left.text) + widthOf(right.text)) / 2 + TICK_SPACING;

/** A row of centred `{x, text}` labels kept inside `width`. Where they crowd, every second, third… one stays. */
export function thinnedAcross(labels, width) {
  const row = labels
    .map(({x, text}) => ({x, text: shortened(text, width)}))
    .map(({x, text}) => ({text, x: Math.min(Math.max(x, widthOf(text) / 2), width - widthOf(text) / 2)}))
    .sort((a, b) => a.x - b.x);
  for (let stride = 1; ; stride++) {
    const kept = row.filter((_, index) => index % stride === 0);
    if (kept.slice(1).every((label, index) => areApart(kept[index], label))) {
      return kept;
    }
  }
}
