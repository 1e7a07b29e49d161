import { test as base, expect, type BrowserContext } from '@playwright/test';
import { BUILD_FOLDERS, type WebBuild } from '../../../scripts/webBuilds';
import { createProfile, killBrowser } from '../../support/chromium';
import { startServer, type ServerOptions, type TestServer } from '../../support/server';
import { appOn, type App } from './app';

export { expect, type App };
export { PHONE, TABLET } from '../../support/chromium';

export interface AppOptions {
  build: WebBuild;
  serverOptions: ServerOptions;
}

/** A browser of its own, on a profile on disk. */
export interface Device extends App {
  kill(): Promise<void>;
  /** A new browser on the same profile, at a blank page. Quits this one if it still runs. */
  reopen(): Promise<Device>;
}

interface Fixtures {
  server: TestServer;
  /** Fails the test on any console error or warning that it has not allowed. */
  consoleGuard: { watch(context: BrowserContext): void; allow(pattern: RegExp): void };
  app: App;
  newDevice(): Promise<Device>;
}

// The browser's own line for a request that was refused or had no network.
const FAILED_REQUEST = /^Failed to load resource: (?!.*404)/;

export const test = base.extend<AppOptions & Fixtures>({
  build: ['dev', { option: true }],
  serverOptions: [{}, { option: true }],

  async server({ build, serverOptions }, use) {
    const server = await startServer({ webFolder: BUILD_FOLDERS[build], ...serverOptions });
    await use(server);
    await server.stop();
  },

  baseURL: ({ build, server }, use) => use((build === 'dev' && process.env.E2E_URL) || server.url),

  async consoleGuard({ build }, use) {
    const allowed = [FAILED_REQUEST];
    const lines: string[] = [];
    await use({
      allow: (pattern) => allowed.push(pattern),
      watch(context) {
        context.on('weberror', (error) => lines.push(error.error().stack || error.error().message));
        context.on('console', (message) => {
          if (['error', 'warning'].includes(message.type())) lines.push(message.text());
        });
      },
    });
    const unexpected = lines.filter((line) => !allowed.some((pattern) => pattern.test(line)));
    expect(unexpected, `the ${build} build's console`).toEqual([]);
  },

  async context({ context, consoleGuard }, use) {
    consoleGuard.watch(context);
    await use(context);
  },

  app: ({ page }, use) => use(appOn(page)),

  async newDevice({ baseURL, viewport, colorScheme, consoleGuard }, use) {
    const cleanUps: (() => unknown)[] = [];

    async function open(profile: ReturnType<typeof createProfile>): Promise<Device> {
      const context = await profile.open({ baseURL, viewport, colorScheme });
      cleanUps.unshift(() => context.close());
      consoleGuard.watch(context);
      return {
        ...appOn(context.pages()[0] ?? (await context.newPage())),
        kill: () => killBrowser(context),
        reopen: () => context.close().then(() => open(profile)),
      };
    }

    await use(() => {
      const profile = createProfile();
      cleanUps.unshift(profile.remove);
      return open(profile);
    });
    for (const cleanUp of cleanUps) await cleanUp();
  },
});
