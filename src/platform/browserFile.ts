import type { FileSource } from '@/formats/collection';

export function browserFile(file: File): FileSource {
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
