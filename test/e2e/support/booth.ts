import { expect, type Page } from '@playwright/test';

/** The Mix Assistant, as a DJ uses it. */
export function boothOn(page: Page) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const rows = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const playing = page.getByTestId('now-playing').getByRole('heading');

  return {
    button,
    rows,
    playing,

    /** Finds a track by its title, and plays it. */
    async play(title: string) {
      await page.getByRole('searchbox').fill(title);
      await rows('playable').getByLabel(`Play ${title}`, { exact: true }).click();
      await expect(playing).toHaveText(title);
    },

    /** Rows' texts from the top down. A recycled list keeps them in another order in the page. */
    fromTop: (testId: string) =>
      rows(testId).evaluateAll((found) =>
        found
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.textContent),
      ),
  };
}

export const naming = (...titles: string[]) =>
  titles.map((title) => expect.stringContaining(title));
