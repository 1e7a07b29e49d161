import { codeIn } from '@/domain/signInCode';
import { describeAccountError } from '@/i18n/accountErrors';
import { createApi } from '@/services/api';
import { offline, portal, refusing } from '../../support/device';

const apiWith = (fetch, more = {}) => createApi({ url: 'http://localhost', fetch, ...more });

const hanging = (_url, { signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

afterEach(() => jest.useRealTimers());

describe('the API client', () => {
  it('sends the token as a bearer header, and the cursor as one value', async () => {
    const fetch = jest.fn(offline);
    await expect(apiWith(fetch, { token: 'secret' }).pull('a&b=#')).rejects.toThrow();
    expect(fetch).toHaveBeenCalledWith(
      'http://localhost/sync/pull?since=a%26b%3D%23',
      expect.objectContaining({ headers: { Authorization: 'Bearer secret' } }),
    );
  });

  it.each([
    ['no network', offline, 'unreachable'],
    ["a portal's page", portal(200), 'foreign'],
    ["a portal's 401", portal(401), 'foreign'],
    ["a portal's 511", portal(511), 'foreign'],
    ['an empty 200', async () => new Response(''), 'foreign'],
    ["another service's JSON", async () => Response.json({ ok: true }), 'foreign'],
    ["a proxy's 502", portal(502), 'unreachable'],
  ])('takes %s for no answer', async (_name, fetch, reason) => {
    await expect(apiWith(fetch).pull('')).rejects.toMatchObject({ reason });
    await expect(apiWith(fetch).requestCode('dj@example.com')).rejects.toMatchObject({ reason });
  });

  it('gives up on a silent server after 15 s, and allows a large push longer', async () => {
    jest.useFakeTimers();
    const [pullFailed, pushFailed] = [jest.fn(), jest.fn()];
    apiWith(hanging).pull('').catch(pullFailed);
    apiWith(hanging)
      .push([`"${'x'.repeat(400_000)}"`])
      .catch(pushFailed);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(pullFailed).toHaveBeenCalledWith(expect.objectContaining({ reason: 'slow' }));
    expect(pushFailed).not.toHaveBeenCalled();
    await jest.runAllTimersAsync();
    expect(pushFailed).toHaveBeenCalledWith(expect.objectContaining({ reason: 'slow' }));
  });

  it.each([
    [apiWith(jest.fn(), { url: undefined }), 'has no server'],
    [apiWith(offline), 'Can’t reach the server'],
    [apiWith(portal()), 'Log in to the Wi-Fi'],
    [apiWith(refusing(429, { 'Retry-After': '130' })), 'Try again in 3 minutes'],
    [apiWith(refusing(429)), 'Wait a while'],
    [apiWith(refusing(500)), 'The server has a problem'],
  ])('explains failure %#', async (api, words) => {
    expect(await api.requestCode('dj@example.com').catch(describeAccountError)).toContain(words);
  });
});

it.each([
  ['123', '123'],
  [' 1234 5678\n', '12345678'],
  ['1234-5678', '12345678'],
  ['１２３４５６７８', '12345678'],
  ['Within 10 minutes, enter 01234567. Thanks!', '01234567'],
  ['123456789', '12345678'],
])('finds the code in %j', (text, code) => expect(codeIn(text)).toBe(code));
