import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { exitWith, reasonOf, untilAskedToStop } from '../server/program';
import { freePort, lanAddress } from './server/network';
import { DEFAULT_DATABASE_URL } from './server/postgres';
import { startDevServer } from './server/start';

function explainNoServer(error: unknown): undefined {
  console.warn(`
  PostgreSQL cannot be used: ${reasonOf(error)}
  The app runs without it, but cannot sign in or sync. For those, start PostgreSQL or set
  DATABASE_URL (by default ${DEFAULT_DATABASE_URL}).`);
}

function readPort(text: string): number {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new Error(`"${text}" is not a port from 1 to 65535.`);
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      phone: { type: 'boolean', default: false },
      port: { type: 'string', default: '8081' },
      'api-port': { type: 'string', default: '3000' },
    },
  });

  // Expo's own setting, for a computer that is on several networks.
  const lan = options.phone
    ? (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress())
    : undefined;
  const apiHost = lan ?? '127.0.0.1';
  const apiPort = await freePort(apiHost, readPort(options['api-port']));
  const apiUrl = `http://${apiHost}:${apiPort}`;
  const appPort = await freePort('localhost', readPort(options.port), apiPort);
  const appUrl = `http://localhost:${appPort}`;

  const appOrigins = [appUrl, `http://${apiHost}:${appPort}`];
  const server = await startDevServer(apiHost, apiPort, appOrigins).catch(explainNoServer);

  console.log(`\n  Blendline  ${appUrl}`);
  if (lan) console.log(`  Phone      exp://${lan}:${appPort}`);
  if (server) console.log(`  API        ${apiUrl} (sign-in codes appear in this terminal)`);
  if (String(appPort) !== options.port) {
    console.log(
      `\n  Port ${options.port} is busy. A browser keeps a separate library for each port.`,
    );
  }
  console.log();

  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      __dirname,
      '--port',
      String(appPort),
      lan ? '--lan' : '--localhost',
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        // Expo Go on an iPhone opens only what a signed-in Expo serves, and offline nobody is.
        ...(!lan && { EXPO_OFFLINE: '1' }),
        EXPO_NO_TELEMETRY: '1',
        // Otherwise Expo downloads its DevTools and announces itself on the local network.
        EXPO_UNSTABLE_HEADLESS: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: lan,
      },
    },
  );
  void untilAskedToStop().then(() => expo.kill('SIGTERM'));

  const [status] = (await once(expo, 'exit')) as [number | null];
  await server?.close(1000);
  process.exitCode = status ?? 0;
}

main().catch(exitWith);
