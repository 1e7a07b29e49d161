import { SaxesParser } from 'saxes';
import { FileError } from '../fileError';
import { FILE_LIMITS } from '../limits';
import type { ReadResult, TextFile } from '../reading';

export type Attributes = Partial<Record<string, string>>;

/** Reads one program's XML as it streams past, so that no tree is ever built. */
export interface XmlReader {
  open(element: string, attributes: Attributes, parent: string): void;
  close(element: string, parent: string): void;
  text?(text: string, element: string): void;
  finish(): ReadResult;
}

const SLICE_LENGTH = 64 * 1024;

// Programs copy control characters from tags into their XML. They leave its structure sound.
const HARMLESS =
  /disallowed character\.|malformed character entity|declaration must be at the start/;
const MOST_FORGIVEN = 50_000;

export async function readXml(
  { text, pace }: TextFile,
  readersByRoot: ReadonlyMap<string, () => XmlReader>,
): Promise<ReadResult> {
  const parser = new SaxesParser();
  const path: string[] = [];
  let reader: XmlReader | undefined;
  let forgiven = 0;

  parser.on('opentag', ({ name, attributes }) => {
    reader ??= readersByRoot.get(name)?.();
    if (!reader) throw new FileError('unsupported');
    reader.open(name, attributes, path.at(-1) ?? '');
    if (path.push(name) > FILE_LIMITS.depth) throw new FileError('tooDeep', { line: parser.line });
  });
  parser.on('closetag', ({ name }) => {
    path.pop();
    reader?.close(name, path.at(-1) ?? '');
  });
  parser.on('text', (content) => reader?.text?.(content, path.at(-1) ?? ''));
  parser.on('error', ({ message }) => {
    if (HARMLESS.test(message) && (forgiven += 1) <= MOST_FORGIVEN) return;
    throw reader ? new FileError('brokenXml', { line: parser.line }) : new FileError('unsupported');
  });

  for (let at = 0; at < text.length; at += SLICE_LENGTH) {
    await pace(at / text.length);
    parser.write(text.slice(at, at + SLICE_LENGTH));
  }
  if (reader && path.length === 0) return reader.finish();
  // A stray & swallows the rest of a file that is all there.
  throw new FileError(text.slice(-100).includes(`</${path[0]}>`) ? 'brokenXml' : 'truncated');
}
