import type { Archive } from './schema';

/** One record to a line: as small as plain JSON, yet easy to search, compare and mend. */
export function writeArchive(archive: Archive): string {
  const members = Object.entries(archive).map(([name, value]: [string, unknown]) => {
    if (!Array.isArray(value) || value.length === 0) return `  "${name}": ${JSON.stringify(value)}`;
    const lines = value.map((item) => `    ${JSON.stringify(item)}`);
    return `  "${name}": [\n${lines.join(',\n')}\n  ]`;
  });
  return `{\n${members.join(',\n')}\n}\n`;
}
