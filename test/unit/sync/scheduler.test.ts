import { environmentManager, focusManager, onlineManager } from '@tanstack/react-query';
import { EDIT_DEBOUNCE_MS, POLL_MS } from '@/services/sync/scheduler';
import { offline, online, portal, refusing, signedInDevice, stock } from '../../support/device';
import { createMemoryServer } from '../../support/memoryServer';

let device, network, calls, stop;
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const status = () => device.account.sync.getState();

beforeEach(async () => {
  environmentManager.setIsServer(() => false);
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  device = await signedInDevice(createMemoryServer());
  const startedAt = Date.now();
  network = online;
  calls = [];
  device.network = (request, send) => {
    calls.push(`${request.path.replace('/sync/', '')} ${(Date.now() - startedAt) / 1000}`);
    return network(request, send);
  };
  stop = device.account.sync.start();
  await pass(0);
});

afterEach(() => {
  stop();
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

describe('the sync schedule', () => {
  it('polls at once and every 5 s, even if the network is said to be down', async () => {
    onlineManager.setOnline(false);
    await pass(2 * POLL_MS);
    expect(calls).toEqual(['pull 0', 'pull 5', 'pull 10']);
    expect(status().caughtUp).toBe(true);
  });

  it('rests in the background, and ends when stopped', async () => {
    focusManager.setFocused(false);
    await pass(3 * POLL_MS);
    focusManager.setFocused(true);
    await stock(device, 1);
    stop();
    await pass(3 * POLL_MS);
    expect(calls).toEqual(['pull 0']);
  });

  it('sends a burst of edits in one pull and one push', async () => {
    for (let edit = 0; edit < 3; edit++) {
      await pass(100);
      await stock(device, 1);
    }
    await pass(EDIT_DEBOUNCE_MS);
    expect(calls).toEqual(['pull 0', 'pull 1.1', 'push 1.1']);
    expect(device.queue.pending).toBe(0);
  });

  it('runs one sync at a time, and one more for all who asked meanwhile', async () => {
    network = (_request, send) => new Promise((resolve) => setTimeout(resolve, 1000)).then(send);
    for (let tap = 0; tap < 4; tap++) void device.account.sync.syncNow();
    await pass(4000);
    expect(calls).toEqual(['pull 0', 'pull 0', 'pull 1']);
  });

  it.each([
    [offline, 'unreachable'],
    [portal(401), 'foreign'],
    [refusing(429), 'busy'],
    [refusing(500), 'server'],
  ])('backs off, then recovers: %#', async (failing, problem) => {
    network = failing;
    await pass(200_000);
    expect(calls).toEqual([0, 5, 10, 20, 40, 80, 140, 200].map((second) => `pull ${second}`));
    expect(status().problem).toBe(problem);

    network = online;
    await device.account.sync.syncNow();
    await pass(POLL_MS);
    expect(calls.slice(-2)).toEqual(['pull 200', 'pull 205']);
    expect(status().problem).toBeUndefined();
  });

  it('waits as long as a busy server asks, whatever is edited', async () => {
    network = refusing(429, { 'Retry-After': '90' });
    await pass(POLL_MS);
    await stock(device, 1);
    await pass(90_000);
    expect(calls).toEqual(['pull 0', 'pull 5', 'pull 95']);
  });

  it('pauses at a 401 with the queue intact, and goes on in the same notebook after a sign-in', async () => {
    const { notebook } = device;
    await device.account.api.signOut();
    await stock(device, 1);
    await pass(EDIT_DEBOUNCE_MS);
    expect(status().problem).toBe('signedOut');
    calls = [];
    await device.account.sync.syncNow();
    await pass(600_000);
    expect([calls, device.queue.pending]).toEqual([[], 1]);

    await device.signIn('dj@example.com');
    await device.account.sync.syncNow();
    expect(device.notebook).toBe(notebook);
    expect(device.queue.pending).toBe(0);
  });
});
