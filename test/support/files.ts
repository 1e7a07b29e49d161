import type { FileSource } from '@/formats/collection';

export function fileOf(name: string, content: string | Uint8Array): FileSource {
  const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
  return { name, size: bytes.length, read: async (at, length) => bytes.slice(at, at + length) };
}
