import { expect, test } from './support';

test(
  'the web build stays within the content security policy',
  { tag: '@production' },
  async ({ app, page, consoleGuard }) => {
    // A violation that the code catches never reaches the console.
    const violations: string[] = [];
    await page.exposeFunction('reportViolation', (what: string) => violations.push(what));
    await page.addInitScript(() =>
      addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
        globalThis.reportViolation(`${violatedDirective} ${blockedURI}`),
      ),
    );

    await app.start();
    await page.getByRole('button', { name: 'Add a track' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Night Bus');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page).toHaveURL(/\/track\//);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.reload();
    for (const name of ['Mix', 'Build', 'Insights', 'Settings'] as const) {
      await app.tab(name).click();
      await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    }
    expect(violations).toEqual([]);

    // The policy also holds for the page that the service worker has kept.
    consoleGuard.allow(/inline script/);
    await page.evaluate(() => {
      document.body.append(Object.assign(document.createElement('script'), { text: 'void 0' }));
    });
    await expect.poll(() => violations).toEqual(['script-src-elem inline']);
  },
);
