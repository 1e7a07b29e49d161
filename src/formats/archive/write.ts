import { createPacer, forEachPaced } from '../pacer';
import { itemCount, type Archive } from './schema';

/** One record to a line: as small as plain JSON, yet easy to search, compare and mend. */
export async function writeArchive(archive: Archive, pace = createPacer({})): Promise<string> {
  const total = itemCount(archive);
  const members: string[] = [];
  let done = 0;

  for (const [name, value] of Object.entries<unknown>({ ...archive })) {
    const items: unknown[] = Array.isArray(value) ? value : [];
    const lines: string[] = [];
    await forEachPaced(
      items,
      () => pace((done + lines.length) / total),
      (item) => lines.push(`    ${JSON.stringify(item)}`),
    );
    done += lines.length;
    const json = lines.length > 0 ? `[\n${lines.join(',\n')}\n  ]` : JSON.stringify(value);
    members.push(`  "${name}": ${json}`);
  }
  return `{\n${members.join(',\n')}\n}\n`;
}
