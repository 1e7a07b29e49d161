import fc from 'fast-check';
import { cleanText, cutText, fitsLength, foldForSearch, foldName } from '@/domain/text';

describe('text', () => {
  it.each([
    ['  plain ', 'plain'],
    ['a\0b', 'ab'],
    ['half\ud83c', 'half'],
    ['Ma\u0308nner 🎧', 'Männer 🎧'],
  ])('%j is stored as %j', (typed, stored) => {
    expect(cleanText(typed)).toBe(stored);
  });

  it('is cut by whole characters, and only when too long', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'é', '東', '🎧') });
    fc.assert(
      fc.property(text, fc.integer({ min: 1, max: 8 }), (whole, max) => {
        expect(cutText(whole, max)).toBe([...whole].slice(0, max).join(''));
        expect(fitsLength(whole, max)).toBe([...whole].length <= max);
      }),
    );
  });

  it.each([
    ['Night  FERRY ', 'night ferry', true],
    ['Ma\u0308nner', 'MÄNNER', true],
    ['Männer', 'Manner', false],
  ])('%j and %j are the same name: %s', (a, b, same) => {
    expect(foldName(a) === foldName(b)).toBe(same);
  });

  it.each([
    ['ØTTA', 'otta'],
    ['Łódź', 'lodz'],
    ['Straße', 'strasse'],
    ['İstanbul', 'istanbul'],
    ['Don’t Don`t Don´t', "don't don't don't"],
    ['ＤＪ', 'dj'],
    ['ΦΩΣ', 'φωσ'],
    ['ガラス 한강', 'ガラス 한강'],
  ])('%j is searched as %j', (text, folded) => {
    expect(foldForSearch(text)).toBe(folded);
  });
});
