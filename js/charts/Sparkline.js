import Svg, {Circle, Line, Polyline, Rect} from 'react-native-svg';
import {colors, tones} from '../theme/Colors';

const [WIDTH, HEIGHT, MARGIN] = [84, 34, 3];

/** A small trend of `[{y, tone}]` about zero, out to ±`reach`, on a band of ±`band`. */
export function Sparkline({points, reach, band}) {
  const yAt = (y) => HEIGHT / 2 - (Math.max(-reach, Math.min(reach, y)) / reach) * (HEIGHT / 2 - MARGIN);
  const step = (WIDTH - 2 * MARGIN) / Math.max(points.length - 1, 1);
  const placed = points.map(({y, tone}, index) => ({cx: MARGIN + index * step, cy: yAt(y), tone}));
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Rect y={yAt(band)} width={WIDTH} height={yAt(-band) - yAt(band)} fill={colors.board} />
      <Line x2={WIDTH} y1={yAt(0)} y2={yAt(0)} stroke={colors.divider} />
      <Polyline
        points={placed.map(({cx, cy}) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.25}
      />
      {placed
        .filter((point) => point.tone || point === placed.at(-1))
        .map(({tone, ...centre}) => (
          <Circle key={centre.cx} {...centre} r={tone ? 3 : 2} fill={tones[tone]?.line ?? colors.primary} />
        ))}
    </Svg>
  );
}
