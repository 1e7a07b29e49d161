import { arc } from 'd3-shape';
import type { TextStyle } from 'react-native';
import { CAMELOT_KEYS, isMinor, keyNumber, type CamelotKey } from '@/domain/keys';

/** The wheel is drawn in a square of this side, around its centre, and scaled to fit. */
export const SIDE = 300;

const RINGS = { minor: [56, 102], major: [103, 149] } as const;
const HOUR = Math.PI / 6;
const GAP = 2;

export interface Segment {
  camelotKey: CamelotKey;
  path: string;
  /** The box that takes taps: its centre, its size, and how far it is turned from 12 o'clock. */
  target: { x: number; y: number; width: number; height: number; radians: number };
}

export const SEGMENTS = CAMELOT_KEYS.map((camelotKey): Segment => {
  const [innerRadius, outerRadius] = RINGS[isMinor(camelotKey) ? 'minor' : 'major'];
  const radians = keyNumber(camelotKey) * HOUR;
  const slice = {
    innerRadius,
    outerRadius,
    startAngle: radians - HOUR / 2,
    endAngle: radians + HOUR / 2,
    padAngle: GAP / outerRadius,
  };
  const shape = arc().padRadius(outerRadius);
  const [x, y] = shape.centroid(slice);
  const width = (innerRadius + outerRadius) * Math.tan(HOUR / 2);
  return {
    camelotKey,
    path: shape(slice) ?? '',
    target: { x, y, width, height: outerRadius - innerRadius, radians },
  };
});

/** Text on the wheel grows with the wheel alone, or it would run over the segments. */
export function textSized(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * 1.2 };
}
