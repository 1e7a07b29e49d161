import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildServer } from '../../scripts/buildServer';

type Settings = Record<string, string>;

const SETTINGS = {
  MAIL_FROM: 'Blendline <codes@example.com>',
  AUTH_SECRET: 'a secret that only the tests use',
  PORT: '0',
};

/** The production build in a temporary folder, run as `npm start` and `npm run admin` run it. */
export function buildProduction() {
  const folder = mkdtempSync(path.join(tmpdir(), 'blendline-'));
  symlinkSync(
    path.join(__dirname, '../../node_modules'),
    path.join(folder, 'node_modules'),
    'junction',
  );
  buildServer(path.join(folder, 'dist/server'));

  function launch(args: string[], env: Settings) {
    const child = spawn(process.execPath, args, { cwd: folder, env: env as NodeJS.ProcessEnv });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (data) => (output += data));
    const ended = once(child, 'close').then(([status]) => ({ status, output }));
    return { child, ended, output: () => output };
  }

  return {
    folder,
    admin: (args: string[], settings: Settings) =>
      launch(['dist/server/admin.js', ...args], settings).ended,

    /** Resolves once the server listens, and rejects with its output if it ends first. */
    async start(settings: Settings, nodeOptions: string[] = []) {
      const { child, ended, output } = launch([...nodeOptions, 'dist/server/main.js'], {
        ...SETTINGS,
        ...settings,
      });
      const port = await new Promise((resolve, reject) => {
        child.stdout.on('data', function watch() {
          const found = /"port":(\d+),/.exec(output());
          if (!found) return;
          child.stdout.off('data', watch);
          resolve(found[1]);
        });
        void ended.then(({ status }) => reject(new Error(`Status ${status}: ${output()}`)));
      });
      return {
        url: `http://127.0.0.1:${port}`,
        fetch: (url: string, init?: RequestInit) => fetch(url, init),
        output,
        stop(signal: NodeJS.Signals = 'SIGTERM') {
          child.kill(signal);
          return ended;
        },
      };
    },
    remove: () => rmSync(folder, { recursive: true }),
  };
}
