// Each mark is a piece of path data, so thousands of them make one SVG element.

const moveTo = (x, y) => `M${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;

export const circle = ({x, y}, radius) =>
  `${moveTo(x, y)}m${-radius},0a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0z`;

export const triangle = ({x, y}) => `${moveTo(x, y)}m0,-7l6.5,11h-13z`;

export const diamond = ({x, y}) => `${moveTo(x, y)}m0,-7l7,7l-7,7l-7,-7z`;

export const cross = ({x, y}) => `${moveTo(x, y)}m-3,-3l6,6m0,-6l-6,6`;

/** Points out of the plot, up for `side` 1 and down for -1. */
export const arrow = ({x, y, side}) =>
  `${moveTo(x, y)}m0,${-7 * side}v${-9 * side}m-4,${4 * side}l4,${-4 * side}l4,${4 * side}`;
