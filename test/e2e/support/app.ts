import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Plan } from '@/domain/entitlement';
import type { Sample } from '../../../dev/samples';

export type TabName = 'Library' | 'Mix' | 'Build' | 'Insights' | 'Settings';

export interface Seed {
  /** Records by kind, the sample library, or a generated one of that many tracks. */
  records?: Partial<Sample> | 'sample' | number;
  plan?: Plan;
}

export type App = ReturnType<typeof appOn>;

export function appOn(page: Page) {
  const tab = (name: TabName) => page.getByRole('navigation').getByRole('tab', { name });

  /** Goes through the developer section, and so leaves the app on Settings. */
  async function seed({ records, plan }: Seed) {
    await tab('Settings').click();
    await page.waitForFunction(() => 'developerTools' in globalThis);
    await page.evaluate(
      async ({ records, plan }) => {
        if (plan) await developerTools.setPlan(plan);
        if (records === 'sample') await developerTools.loadSample();
        else if (typeof records === 'number') await developerTools.loadGenerated(records);
        else if (records) await developerTools.load(records);
      },
      { records, plan },
    );
  }

  return {
    page,
    tab,
    seed,

    /** A first run: continues offline, seeds, and ends on the Library or else loads `path`. */
    async start({ path, ...seeds }: Seed & { path?: string } = {}) {
      await page.goto('/');
      await page.getByRole('button', { name: 'Continue offline' }).click();
      if (seeds.records ?? seeds.plan) {
        await seed(seeds);
        await tab('Library').click();
      }
      await expect(page).toHaveURL('/library');
      if (path) await page.goto(path);
    },

    /** Text on the screen in view: screens beneath it stay in the page, hidden. */
    text: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect(serious).toEqual([]);
    },
  };
}
