import { readArchive } from '@/formats/archive/read';
import type { FileSource } from '@/formats/collection';
import { FileError } from '@/formats/fileError';
import { createPacer, type Progress } from '@/formats/pacer';
import { readFile } from '@/formats/readFile';
import type { Answers, Question, ReadOptions } from '@/formats/reading';
import { archiveContents, collectionContents, type Contents } from './contents';

export interface FileRequest {
  source: FileSource;
  answers?: Answers;
}

type Outcome =
  | { state: 'read'; contents: Contents }
  | { state: 'asking'; question: Question }
  | { state: 'refused'; error: FileError }
  | { state: 'denied' };

export type PickedFile = FileRequest & Outcome;

async function read(source: FileSource, options: ReadOptions): Promise<Outcome> {
  const result = await readFile(source, options);
  if (result.kind === 'question') return { state: 'asking', question: result.question };
  const contents =
    result.kind === 'archive'
      ? archiveContents(await readArchive(result.text, options))
      : collectionContents(result.collection);
  return { state: 'read', contents };
}

async function tryToRead(source: FileSource, options: ReadOptions): Promise<Outcome> {
  let denied = false;
  const watched: FileSource['read'] = (offset, length) =>
    source.read(offset, length).catch((error: unknown) => {
      denied = true;
      throw error;
    });

  try {
    return await read({ ...source, read: watched }, options);
  } catch (error) {
    if (options.signal?.aborted) throw error;
    if (denied) return { state: 'denied' };
    return {
      state: 'refused',
      error: error instanceof FileError ? error : new FileError('unsupported'),
    };
  }
}

/** Reads one file at a time, which keeps memory low. A file that fails never stops the others. */
export async function readFiles(
  requests: readonly FileRequest[],
  { signal, onProgress }: Progress = {},
): Promise<PickedFile[]> {
  const pace = createPacer({ signal, onProgress });
  const files: PickedFile[] = [];
  const overall = (fraction: number): number => (files.length + fraction) / requests.length;

  for (const { source, answers } of requests) {
    await pace(overall(0));
    const outcome = await tryToRead(source, {
      answers,
      signal,
      onProgress: (fraction) => onProgress?.(overall(fraction)),
    });
    files.push({ source, answers, ...outcome });
  }
  return files;
}

export function contentsOf(files: readonly PickedFile[]): Contents[] {
  return files.flatMap((file) => (file.state === 'read' ? [file.contents] : []));
}

/** The file failed, or there is something to ask about it. */
export function needsAttention(file: PickedFile): boolean {
  return file.state !== 'read' || file.contents.lists.some((list) => list.maybeHistory);
}

const URGENCY = { asking: 3, denied: 2, refused: 1, read: 0 };

export function byUrgency(files: readonly PickedFile[]): PickedFile[] {
  const urgency = (file: PickedFile): number => URGENCY[file.state] + Number(needsAttention(file));
  return [...files].sort((a, b) => urgency(b) - urgency(a));
}
