import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const ROOT = path.join(__dirname, '..');

/** Bundles our own code. Libraries stay in node_modules, where an audit can see and update them. */
export function buildServer(outdir: string): void {
  rmSync(outdir, { recursive: true, force: true });
  buildSync({
    absWorkingDir: ROOT,
    entryPoints: ['server/main.ts', 'server/admin.ts'],
    outdir,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
  cpSync(path.join(ROOT, 'server/migrations'), path.join(outdir, 'migrations'), {
    recursive: true,
  });
}

if (require.main === module) {
  buildServer(path.join(ROOT, 'dist/server'));
  console.log('The server is in dist/server.');
}
