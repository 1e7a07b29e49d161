import path from 'node:path';
import { generateSW } from 'workbox-build';
import { exitWith } from '../server/program';
import { ROOT } from './expoExport';
import { releaseExport } from './releaseExport';

export const WEB_FOLDER = path.join(ROOT, 'dist/web');

const API_ROUTES = /^\/(auth|account|sync|entitlement|health)\b/;

/** Has a browser keep every file of the app, and answer any page's address from them. */
export async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, under which Expo puts the fonts and SQLite.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_ROUTES],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

export async function buildWeb(): Promise<void> {
  releaseExport(WEB_FOLDER, ['--platform', 'web']);
  await addServiceWorker(WEB_FOLDER);
}

if (require.main === module) buildWeb().catch(exitWith);
