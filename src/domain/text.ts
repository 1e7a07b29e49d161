const UNSTORABLE = /[\0\p{Surrogate}]/gu;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Text that SQLite, PostgreSQL and JSON all keep as it is: no NUL, no lone surrogate, NFC. */
export function cleanText(text: string): string {
  return (PRINTABLE_ASCII.test(text) ? text : text.replace(UNSTORABLE, '').normalize('NFC')).trim();
}

/** Lengths count code points, so that an emoji is one character and is never cut in half. */
export function fitsLength(text: string, max: number): boolean {
  return text.length <= max || (text.length <= 2 * max && Array.from(text).length <= max);
}

export function cutText(text: string, max: number): string {
  if (fitsLength(text, max)) return text;
  return Array.from(text.slice(0, 2 * max))
    .slice(0, max)
    .join('')
    .trimEnd();
}

/** Two names are the same when they agree but for case, Unicode form and extra spaces. */
export function foldName(text: string): string {
  return cleanText(text).toLowerCase().replace(/\s+/g, ' ');
}

// Letters that Unicode does not decompose into a base and an accent.
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  þ: 'th',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** The form in which text is searched and sorted: no case, no accents, one kind of apostrophe. */
export function foldForSearch(text: string): string {
  if (PRINTABLE_ASCII.test(text) && !text.includes('`')) return text.toLowerCase();
  return text
    .replace(/[`´ʼ‘’′]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(UNDECOMPOSED, (letter) => PLAIN_FORMS[letter] ?? letter);
}

/** Orders by code unit, which unlike a locale's order is the same on every device. */
export function compareText(a: string, b: string): number {
  if (a < b) return -1;
  return a === b ? 0 : 1;
}
