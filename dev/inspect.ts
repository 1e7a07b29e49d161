// Prints what the app reads from each file, as one line of JSON.
import { parseArgs } from 'node:util';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { FileError } from '@/formats/fileError';
import type { Answers } from '@/formats/reading';
import { describeFileError } from '@/i18n/fileErrors';
import { readDiskFile } from './diskFile';

// The decoder that phones use. Node 20's own takes Windows-1252 for Latin-1.
Object.assign(globalThis, { TextDecoder });

async function inspect(path: string, answers: Answers): Promise<object> {
  try {
    const result = await readDiskFile(path, { answers });
    if (result.kind === 'collection') return { format: result.format, ...result.collection };
    if (result.kind === 'archive') return result;
    return { error: 'No title column was found. The app would ask which it is.' };
  } catch (error) {
    return { error: error instanceof FileError ? describeFileError(error) : String(error) };
  }
}

async function main(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { 'day-first': { type: 'boolean' } },
    allowPositionals: true,
  });
  if (paths.length === 0) {
    console.error('Usage: npm run -s inspect -- [--day-first] FILE...');
    process.exitCode = 2;
  }
  const answers: Answers = { dateOrder: values['day-first'] ? 'dayFirst' : 'monthFirst' };
  for (const path of paths) {
    const report = await inspect(path, answers);
    if ('error' in report) process.exitCode = 1;
    console.log(JSON.stringify(report, (_, value: unknown) => value ?? null));
  }
}

void main();
