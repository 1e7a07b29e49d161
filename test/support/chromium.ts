import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 760 };

export function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('No Chromium on PATH: install it, or set CHROMIUM_PATH.');
  return found;
}

/** A browser profile on disk, whose storage outlives the browsers that open it. */
export function createProfile() {
  const folder = mkdtempSync(join(tmpdir(), 'blendline-profile-'));
  return {
    open: (options: BrowserContextOptions = {}) =>
      chromium.launchPersistentContext(folder, {
        executablePath: chromiumPath(),
        viewport: PHONE,
        ...options,
      }),
    remove: () => rmSync(folder, { recursive: true, force: true, maxRetries: 10 }),
  };
}

export async function processesOf(context: BrowserContext) {
  const session = await context.browser()?.newBrowserCDPSession();
  if (!session) throw new Error('The context has no browser');
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  await session.detach();
  return processInfo;
}

/** Ends a profile's browser as a crash would, with no chance to save anything. */
export async function killBrowser(context: BrowserContext) {
  const closed = context.waitForEvent('close');
  for (const { id } of await processesOf(context)) {
    try {
      process.kill(id, 'SIGKILL');
    } catch {
      // It went down with its parent.
    }
  }
  await closed;
}
