import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { awkwardLibrary } from './support/awkwardLibrary';

const records = awkwardLibrary();

const SCREENS = [
  '/library',
  `/library?selected=${records.track[0].id}`,
  `/library?segment=playlists&selected=${records.playlist[0].id}`,
  `/library?segment=sets&selected=${records.set[0].id}`,
  `/library?segment=sessions&selected=${records.session[0].id}`,
  ...['track', 'playlist', 'set', 'session'].map(
    (kind) => `/library/${kind}/${records[kind][0].id}`,
  ),
  '/library/proposals',
  '/library/duplicates',
  '/mix',
  '/mix/live',
  '/build',
  '/insights',
  '/insights/played',
  '/insights/transitions',
  '/insights/dead-ends',
  `/insights/month/${records.session[0].startedAt.slice(0, 7)}`,
  '/settings',
  '/settings/genres',
  '/settings/deleted',
  '/settings/sync',
  `/edit-track?id=${records.track[0].id}`,
  '/import',
  '/paywall?limit=track',
  '/sign-in',
  '/no/such/screen',
];

const EVERY_LOOK = [320, 390, 768, 1280].flatMap((width) =>
  (['dark', 'light'] as const).flatMap((colorScheme) =>
    ['empty', 'full', 'large text'].map((state) => ({ width, colorScheme, state })),
  ),
);

// Every seventh look covers each width, scheme and state once. WALK=all takes them all.
const LOOKS = EVERY_LOOK.filter((_, at) => process.env.WALK === 'all' || at % 7 === 1);

/** Text and controls that reach past the window's side, other than in a row that scrolls. */
const cutOff = (page: Page) =>
  page.locator('button, input, [dir="auto"]').evaluateAll((elements) => {
    const scrolls = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
    return elements
      .filter((element) => {
        const { width, left, right } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !scrolls(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });

for (const { width, colorScheme, state } of LOOKS) {
  test.describe(() => {
    test.use({ viewport: { width, height: 800 }, colorScheme });

    test(`every screen at ${width}, ${colorScheme}, ${state}`, async ({
      app,
      page,
      context,
    }, info) => {
      test.setTimeout(600_000);
      if (state === 'large text') {
        const devtools = await context.newCDPSession(page);
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      }
      await app.start(state === 'empty' ? {} : { records });

      for (const [at, path] of SCREENS.entries()) {
        await page.goto(path);
        await expect(page).toHaveTitle(/^(?!Opening).+ Blendline$/);
        await expect.soft(app.expectAccessible(), path).resolves.toBeUndefined();
        expect.soft(await cutOff(page), path).toEqual([]);
        await page.screenshot({ path: info.outputPath(`${String(at).padStart(2, '0')}.png`) });
      }
    });
  });
}
