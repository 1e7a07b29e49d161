import { CODE_LENGTH } from './api';

const WHOLE_CODE = new RegExp(`\\b\\d(?:[\\s-]?\\d){${CODE_LENGTH - 1}}\\b`);

/** The code's digits in what was typed, or pasted with the mail's words around it. */
export function codeIn(text: string): string {
  const plain = text.normalize('NFKC');
  return (WHOLE_CODE.exec(plain)?.[0] ?? plain).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
