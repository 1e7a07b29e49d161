import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const step = (page: Page, title: string) =>
  page.getByRole('main').getByTestId('set-step').filter({ hasText: title });

/** Rows are recycled, so their order is where they are drawn and not where they are in the page. */
export async function expectSteps(page: Page, titles: string[]) {
  const drawn = () =>
    page
      .getByRole('button', { name: /^Reorder / })
      .evaluateAll((handles) =>
        handles
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((handle) => handle.ariaLabel?.replace('Reorder ', '')),
      );
  await expect.poll(drawn).toEqual(titles);
}

export async function stepAction(page: Page, title: string, action: string) {
  await step(page, title).getByText(title).click();
  await page.getByRole('dialog').getByText(action, { exact: true }).click();
}

export async function saveSetAs(page: Page, name: string) {
  await button(page, 'Save set').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/build\/set\//);
}
