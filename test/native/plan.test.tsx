import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { appStoreBilling, deviceBilling } from '@/platform/billing';
import { DEV_RECEIPT_PREFIX } from '../../dev/store/receipt';
import { devStoreVerifier } from '../../dev/store/verifier';
import { createMemoryServer } from '../support/memoryServer';
import { signIn } from '../support/serverClient';
import { renderApp } from './support';

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

const DJ = 'dj@example.com';
const PRODUCT = 'app.blendline.pro';

const press = async (name: string) => {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  await act(async () => fireEvent.press(button));
};

const fakeModule = () => ({
  product: jest.fn().mockResolvedValue({ price: '29,99 €', period: { unit: 'year', count: 1 } }),
  purchase: jest.fn(),
  sync: jest.fn().mockResolvedValue(undefined),
  latest: jest.fn().mockResolvedValue(null),
  finish: jest.fn().mockResolvedValue(undefined),
  addListener: jest.fn().mockReturnValue({ remove() {} }),
});

async function signedInAtPaywall() {
  const server = createMemoryServer({ verifiers: [devStoreVerifier] });
  globalThis.fetch = server.fetch;
  const { user } = await signIn(server, DJ);
  const store = fakeModule();
  await renderApp({
    path: '/paywall',
    services: { apiUrl: server.url, billing: appStoreBilling(store, PRODUCT) },
  });
  await screen.findByText('29,99 € a year');
  await press('Sign in');
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), DJ);
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('8-digit code'), server.codeFor(DJ));
  await screen.findByRole('button', { name: 'Purchase' });
  return { store, user, receipt: { transactionId: '42', signed: DEV_RECEIPT_PREFIX + user.id } };
}

it('says what became of each try at buying, and finishes only the one that is stored', async () => {
  const { store, user, receipt } = await signedInAtPaywall();
  store.purchase
    .mockResolvedValueOnce({ status: 'cancelled' })
    .mockRejectedValueOnce(new Error('Network error'))
    .mockResolvedValueOnce({ status: 'purchased', receipt: { transactionId: '1', signed: 'x' } })
    .mockResolvedValueOnce({ status: 'purchased', receipt });

  for (const said of [/cancelled/, /couldn’t complete/, /could not be verified/, 'You have Pro']) {
    await press('Purchase');
    await screen.findByText(said);
  }
  expect(store.purchase).toHaveBeenLastCalledWith(PRODUCT, user.id);
  await waitFor(() => expect(store.finish.mock.calls).toEqual([['42']]));
});

it('starts Pro when the store reports that a pending purchase was approved', async () => {
  const { store, receipt } = await signedInAtPaywall();
  store.purchase.mockResolvedValue({ status: 'pending' });
  await press('Purchase');
  await screen.findByText(/waiting for approval/);

  await act(() => store.addListener.mock.lastCall[1](receipt));
  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

it('restores a purchase that the store finds again', async () => {
  const { store, receipt } = await signedInAtPaywall();
  store.sync.mockImplementation(async () => store.latest.mockResolvedValue(receipt));
  await press('Restore purchases');
  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

it('calls only what the Swift module declares, and does without it where it is absent', () => {
  const swift = readFileSync('modules/app-store/ios/AppStoreBillingModule.swift', 'utf8');
  const declared = [...swift.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);
  expect([...declared, 'addListener']).toEqual(Object.keys(fakeModule()));
  expect(deviceBilling()).toBeUndefined();
});

it('shows the house banner on the free plan', async () => {
  await renderApp();
  await press('Bring your whole collection');
  expect(screen).toHavePathname('/paywall');
});

it('collapses the slot of an ad that fails to load', async () => {
  const BrokenAd = jest.fn(function BrokenAd({ onFail }) {
    useEffect(onFail, [onFail]);
    return null;
  });
  await renderApp({ services: { AdSlot: BrokenAd } });
  expect(BrokenAd).toHaveBeenCalled();
  expect(screen.queryByLabelText('Advertisement')).toBeNull();
});
