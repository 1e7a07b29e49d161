// Bytes past the end read as 0, so a truncated file gives empty values and no exception.

export function bigEndian(bytes: Uint8Array, at: number, length: number): number {
  let value = 0;
  for (let i = 0; i < length; i += 1) value = value * 256 + (bytes[at + i] ?? 0);
  return value;
}

export function littleEndian(bytes: Uint8Array, at: number, length: number): number {
  let value = 0;
  for (let i = length - 1; i >= 0; i -= 1) value = value * 256 + (bytes[at + i] ?? 0);
  return value;
}

/** A signature or the name of a part, one character to a byte. */
export function codeAt(bytes: Uint8Array, at: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(at, at + length));
}

export function hasCode(bytes: Uint8Array, at: number, code: string): boolean {
  return codeAt(bytes, at, code.length) === code;
}
