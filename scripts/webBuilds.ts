import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildWeb, WEB_FOLDER } from './buildWeb';
import { expoExport, ROOT } from './expoExport';

const DEV_ROOT = path.join(ROOT, 'dev');

export const BUILD_FOLDERS = { dev: path.join(DEV_ROOT, 'dist'), production: WEB_FOLDER };

export type WebBuild = keyof typeof BUILD_FOLDERS;

const NOT_SOURCE =
  /^(\..*|node_modules|dist|test.*|bench|docs|server|playwright.*|ios|android|.*\.md)$/;

function sourceFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(file) : file;
    });
}

/** Exports the web app unless its folder was made from these very sources, and gives the folder. */
export async function upToDateBuild(build: WebBuild): Promise<string> {
  const folder = BUILD_FOLDERS[build];
  const hash = createHash('sha256');
  for (const file of sourceFiles(ROOT)) hash.update(file).update(readFileSync(file));
  const sources = hash.digest('hex');

  const page = path.join(folder, 'index.html');
  const stamp = (): string => `${sources} ${statSync(page, { throwIfNoEntry: false })?.ctimeMs}`;
  const stampFile = path.join(ROOT, 'dist', `${build}.stamp`);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp()) return folder;

  if (build === 'production') await buildWeb();
  else expoExport(DEV_ROOT, folder, ['--platform', 'web']);
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, stamp());
  return folder;
}
