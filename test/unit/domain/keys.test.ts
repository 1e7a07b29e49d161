import { CAMELOT_KEYS, isMinor, keyAt, keyOrder, keyRelation } from '@/domain/keys';
import { readKey, readWheelKey, tonicOf } from '@/domain/keySpelling';

describe('the wheel', () => {
  it.each([
    ['8A', '8A', 'same'],
    ['8A', '9A', 'adjacent'],
    ['8B', '7B', 'adjacent'],
    ['12A', '1A', 'adjacent'],
    ['8A', '8B', 'relative'],
    ['8A', '9B', 'clash'],
    ['8A', '10A', 'clash'],
    ['12A', '1B', 'clash'],
    ['1A', '11A', 'clash'],
  ])('%s and %s are %s, either way round', (from, to, relation) => {
    expect([keyRelation(from, to), keyRelation(to, from)]).toEqual([relation, relation]);
  });

  it('gives every key itself, two neighbours and one relative', () => {
    for (const from of CAMELOT_KEYS) {
      const fitting = CAMELOT_KEYS.map((to) => keyRelation(from, to)).filter((r) => r !== 'clash');
      expect(fitting.sort()).toEqual(['adjacent', 'adjacent', 'relative', 'same']);
    }
  });

  it('wraps', () => {
    expect([keyAt(13, true), keyAt(0, false), keyAt(-13, true)]).toEqual(['1A', '12B', '11A']);
  });

  it('orders keys by number, then letter', () => {
    expect(CAMELOT_KEYS.map(keyOrder)).toEqual([...CAMELOT_KEYS.keys()]);
  });
});

describe('reading a key', () => {
  it.each([
    ['8A', ['8A', '8a', '08A', ' 8 A ', '1m', 'Am', 'A min', 'a minor', 'A-MINOR', 'a']],
    ['8B', ['8B', '1d', 'C', 'Cmaj', 'c major', 'B#']],
    ['11A', ['F#m', 'F♯ minor', 'Gbm', 'G♭m', 'F sharp minor', '4m', 'f#']],
    ['1A', ['g♯', 'Abm', 'A-flat minor', '6m']],
    ['10A', ['b', 'Bm']],
    ['3A', ['bb', 'Bbm']],
    ['6B', ['Bb', 'A#']],
    ['7B', ['12d', 'F']],
    ['5A', ['5A/6A', '5A - Energy 7', 'Cm (5A)', 'Cm +12']],
  ])('gives %s for %j', (key, spellings) => {
    expect(spellings.map(readKey)).toEqual(spellings.map(() => key));
  });

  it.each(['', '0A', '13A', '8', '8C', 'H', 'o', 'Amber', 'minor'])('gives none for %j', (text) => {
    expect(readKey(text)).toBeUndefined();
  });

  it('takes no note name where only wheel notation is safe', () => {
    expect([readWheelKey('Am'), readWheelKey('1m')]).toEqual([undefined, '8A']);
  });

  it('reads back the name of every key', () => {
    const names = CAMELOT_KEYS.map((key) => `${tonicOf(key)} ${isMinor(key) ? 'minor' : 'major'}`);
    expect(names.map(readKey)).toEqual(CAMELOT_KEYS);
  });
});
