// A stage is `{frame, plan}`: the size of the map on screen, and that of the whole plan fitted into it.
// A view is `{zoom, x, y}`. Its x and y, like those of a point, are measured from the middle of the frame.

export const WHOLE_PLAN = {zoom: 1, x: 0, y: 0};

const MAX_ZOOM = 8;
// A pin stands above its point, so one on the plan's edge needs this much room.
const MARGIN = {x: 16, y: 48};

export function stageOf(frame, picture) {
  const scale = Math.min((frame.width - 2 * MARGIN.x) / picture.width, (frame.height - 2 * MARGIN.y) / picture.height);
  return {frame, plan: {width: picture.width * scale, height: picture.height * scale}};
}

function withinReach(offset, overhang) {
  'worklet';
  const reach = Math.max(0, overhang);
  return Math.min(reach, Math.max(-reach, offset));
}

export function panned({frame, plan}, {zoom, x, y}, by) {
  'worklet';
  return {
    zoom,
    x: withinReach(x + by.x, (plan.width * zoom - frame.width) / 2 + MARGIN.x),
    y: withinReach(y + by.y, (plan.height * zoom - frame.height) / 2 + MARGIN.y),
  };
}

/** Zooms by a factor, keeping what is under the point in place. */
export function zoomed(stage, view, factor, point) {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(1, view.zoom * factor));
  const growth = zoom / view.zoom - 1;
  return panned(stage, {zoom, x: view.x, y: view.y}, {x: (view.x - point.x) * growth, y: (view.y - point.y) * growth});
}

/** The point for a touch, which is measured from the frame's corner. */
export function pointOfTouch({frame}, x, y) {
  'worklet';
  return {x: x - frame.width / 2, y: y - frame.height / 2};
}

export function pointOfPin({plan}, {zoom, x, y}, pin) {
  'worklet';
  return {x: x + (pin.x - 0.5) * plan.width * zoom, y: y + (pin.y - 0.5) * plan.height * zoom};
}

/** The place on the plan that is nearest to a point. */
export const pinAtPoint = ({plan}, {zoom, x, y}, point) => ({
  x: 0.5 + withinReach((point.x - x) / (plan.width * zoom), 0.5),
  y: 0.5 + withinReach((point.y - y) / (plan.height * zoom), 0.5),
});
