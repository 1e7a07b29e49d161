import { keyNumber, type CamelotKey } from '@/domain/keys';

const dark = {
  ground: '#090a11',
  panel: '#10131f',
  raised: '#181d2e',
  line: '#232a40',
  text: '#e6ebf7',
  secondary: '#9aa8c4',
  faint: '#7d8cab',
  accent: '#2ee6ff',
  onAccent: '#04141a',
  /** The ground with a little accent in it: selected rows and quiet buttons. */
  tint: '#0d222a',
  fits: '#4ade80',
  stretch: '#ffb547',
  clash: '#ff7a70',
  /** Year headings, which only repeat what the rows beneath them say. */
  ghost: '#2b3044',
  hover: '#9aa8c414',
  pressed: '#9aa8c42b',
  scrim: '#020308b8',
};

const light: Palette = {
  ground: '#f3f6fb',
  panel: '#ffffff',
  raised: '#e9eef7',
  line: '#d5deec',
  text: '#0a1120',
  secondary: '#435573',
  faint: '#566885',
  accent: '#0068b8',
  onAccent: '#ffffff',
  tint: '#e0ecf8',
  fits: '#14713a',
  stretch: '#8f5200',
  clash: '#b92f25',
  ghost: '#c6cbd4',
  hover: '#4355730d',
  pressed: '#43557321',
  scrim: '#0a112066',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;
export type Scheme = 'dark' | 'light';

export const PALETTES: Record<Scheme, Palette> = { dark, light };

// prettier-ignore
const KEY_COLORS = [
  '#52d8b9', '#7fd492', '#abcc6f', '#d7bd57', '#f8aa66', '#ff9d95',
  '#fd9bc2', '#e6a1ea', '#caabff', '#9eb9ff', '#62caff', '#37d6dd',
];

/** Text on a key's colour, in both themes. */
export const ON_KEY = dark.ground;

export function keyColor(key: CamelotKey): string {
  return KEY_COLORS[keyNumber(key) - 1] as string;
}
