import { isMinor, keyAt, keyNumber, type CamelotKey } from './keys';
import { cleanText } from './text';

// A second key, a second notation, a comment or a tuning offset may follow the key.
const AFTERTHOUGHT = /[/(]|\s-\s|[+-]\d/;
const WHEEL_NOTATION = /^(0?[1-9]|1[0-2]) ?([abmd])$/i;
const NOTE_NAME =
  /^([a-g])(?:[ -]?(?:(#|♯|sharp)|(b|♭|flat)))?[ -]?(?:(m|min|minor)|(maj|major))?$/i;

// Each fifth is one hour on the wheel, from F major at 7B; a semitone is seven fifths.
const FIFTHS = 'FCGDAEB';
const F_MAJOR = 7;
const SEMITONE = 7;
const PARALLEL_MINOR = -3;
const OPEN_KEY_OFFSET = 7;

const MAJOR_TONICS = ['B', 'F♯', 'D♭', 'A♭', 'E♭', 'B♭', 'F', 'C', 'G', 'D', 'A', 'E'];

/** Reads Camelot (`8A`), Open Key (`1m`) and note names (`Am`, `F♯ minor`). */
export function readKey(text: string): CamelotKey | undefined {
  const [first = ''] = cleanText(text).split(AFTERTHOUGHT, 1);
  const spelling = first.trim().replace(/\s+/g, ' ');
  return readWheelKey(spelling) ?? readNoteName(spelling);
}

/** Camelot and Open Key alone: unlike a note name, they cannot be mistaken for a word. */
export function readWheelKey(spelling: string): CamelotKey | undefined {
  const [, number, letter] = WHEEL_NOTATION.exec(spelling) ?? [];
  if (letter === undefined) return undefined;
  const offset = /[md]/i.test(letter) ? OPEN_KEY_OFFSET : 0;
  return keyAt(Number(number) + offset, /[am]/i.test(letter));
}

function readNoteName(spelling: string): CamelotKey | undefined {
  const [, note, sharp, flat, minorWord, majorWord] = NOTE_NAME.exec(spelling) ?? [];
  if (note === undefined) return undefined;
  // A lone lower-case note is minor, as Traktor and Mixxx write it.
  const minor = minorWord !== undefined || (!majorWord && note === note.toLowerCase());
  const accidental = (sharp ? SEMITONE : 0) - (flat ? SEMITONE : 0);
  const major = F_MAJOR + FIFTHS.indexOf(note.toUpperCase()) + accidental;
  return keyAt(minor ? major + PARALLEL_MINOR : major, minor);
}

/** The note that names the key: `A` for 8A, which is A minor. */
export function tonicOf(key: CamelotKey): string {
  const parallelMajor = keyNumber(key) - (isMinor(key) ? PARALLEL_MINOR : 0);
  return MAJOR_TONICS[(parallelMajor - 1) % 12] as string;
}
