import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..');

/** Runs `expo export` with no network. Its progress goes to stderr, which leaves stdout to results. */
export function expoExport(project: string, folder: string, options: string[]): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', folder, ...options],
    {
      cwd: project,
      stdio: ['ignore', 2, 2],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}
