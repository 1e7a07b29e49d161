import type { Reachable } from '../../support/serverClient';
import type { App } from './app';

export const DJ = 'dj@example.com';

export const button = ({ page }: App, name: string) =>
  page.getByRole('button', { name, exact: true }).last();

export const syncBadge = ({ page }: App) => page.getByTestId('sync-badge');

/** On the welcome or sign-in screen. The code's last digit submits it. */
export async function enterCode({ page }: App, server: Reachable, email = DJ) {
  const address = page.getByLabel('E-mail address');
  if (await address.isEditable()) await address.fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByLabel('8-digit code');
  await code.waitFor();
  await code.fill(server.codeFor(email));
}

/** A first run that ends on the Library, signed in and synced. */
export async function startSignedIn(app: App, server: Reachable, email = DJ) {
  await app.page.goto('/');
  await enterCode(app, server, email);
  await app.page.waitForURL('/library');
}
