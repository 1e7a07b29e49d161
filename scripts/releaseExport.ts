import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expoExport, ROOT } from './expoExport';

const TOOLING = /^\/(dev|test|bench|scripts)\//;
const ENTRY = '/index.ts';

/**
 * Exports the production app, and fails if a bundle holds any tooling. The source maps that
 * show this are kept beside the folder, so that they are not published with it.
 */
export function releaseExport(folder: string, options: string[]): void {
  expoExport(ROOT, folder, [...options, '--source-maps', 'external']);

  const mapFolder = `${folder}-maps`;
  rmSync(mapFolder, { recursive: true, force: true });
  mkdirSync(mapFolder);
  const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => {
      const map = path.join(mapFolder, path.basename(file));
      renameSync(path.join(folder, file), map);
      return (JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] }).sources;
    });

  if (!sources.includes(ENTRY)) throw new Error(`The source maps do not name ${ENTRY}`);
  const tooling = sources.filter((source) => TOOLING.test(source));
  if (tooling.length > 0) throw new Error(`The release holds tooling: ${tooling.join(', ')}`);
}
