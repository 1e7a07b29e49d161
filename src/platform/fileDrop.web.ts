import type { FileSource } from '@/formats/collection';
import { browserFile } from './browserFile';
import type { DropListener } from './fileDrop';

async function childrenOf(folder: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = folder.createReader();
  const children: FileSystemEntry[] = [];
  for (;;) {
    const page = await new Promise<FileSystemEntry[]>((done, fail) =>
      reader.readEntries(done, fail),
    );
    if (page.length === 0) return children.filter(({ name }) => !name.startsWith('.'));
    children.push(...page);
  }
}

async function filesUnder(entry: FileSystemEntry): Promise<FileSource[]> {
  try {
    if (entry.isDirectory) {
      const children = await childrenOf(entry as FileSystemDirectoryEntry);
      return (await Promise.all(children.map(filesUnder))).flat();
    }
    const file = new Promise<File>((done, fail) => (entry as FileSystemFileEntry).file(done, fail));
    return [browserFile(await file)];
  } catch (error) {
    // Listed with the others, and reported like any file that refuses to be read.
    return [{ name: entry.name, size: 1, read: () => Promise.reject(error) }];
  }
}

async function filesOf(item: DataTransferItem): Promise<FileSource[]> {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) return filesUnder(entry);
  const file = item.getAsFile();
  return file ? [browserFile(file)] : [];
}

/** Takes files and whole folders dropped anywhere on the page. */
export function watchFileDrops({ onHover, onDrop }: DropListener): () => void {
  const watching = new AbortController();

  function on(type: 'dragover' | 'dragleave' | 'drop', handle: (data: DataTransfer) => void): void {
    const listener = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      handle(event.dataTransfer);
    };
    window.addEventListener(type, listener, { signal: watching.signal });
  }

  on('dragover', () => onHover(true));
  on('dragleave', () => onHover(false));
  on('drop', async ({ items }) => {
    onHover(false);
    onDrop((await Promise.all(Array.from(items, filesOf))).flat());
  });
  return () => watching.abort();
}
