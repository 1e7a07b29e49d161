import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer } from '../support/server';
import { call, signIn } from '../support/serverClient';
import { manySaved } from './support/changes';
import { sharedServer } from './support/servers';

const FILES = {
  'web/index.html': '<!doctype html><title>Blendline</title>',
  'web/sw.js': '// worker',
  'web/_expo/static/js/web/index-0a1b.js': '// bundle\n'.repeat(500),
  'web/assets/node_modules/expo-sqlite/wa-sqlite.0a1b.wasm': '\0asm',
  'private.txt': 'not for the web',
};

const folder = mkdtempSync(path.join(tmpdir(), '.blendline-'));
for (const [name, content] of Object.entries(FILES)) {
  mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
  writeFileSync(path.join(folder, name), content);
}
const server = sharedServer(() => startServer({ webFolder: path.join(folder, 'web') }));
afterAll(() => rmSync(folder, { recursive: true }));

async function get(address: string, headers = {}) {
  const response = await fetch(server.url + address, { headers });
  return {
    status: response.status,
    text: await response.text(),
    ...Object.fromEntries(response.headers),
  };
}

describe('the web app', () => {
  it.each(['/', '/library/track/7c1f3a52', '/settings/sync?from=badge', '/account'])(
    'opens at %s, checked afresh each time',
    async (address) => {
      const page = { status: 200, text: FILES['web/index.html'], 'cache-control': 'no-cache' };
      expect(await get(address)).toMatchObject(page);
    },
  );

  it('lets hashed files be cached for good, and the service worker never', async () => {
    const forGood = { status: 200, 'cache-control': 'public, max-age=31536000, immutable' };
    expect(
      await get('/_expo/static/js/web/index-0a1b.js', { 'Accept-Encoding': 'gzip' }),
    ).toMatchObject({
      ...forGood,
      'content-encoding': 'gzip',
    });
    expect(await get('/assets/node_modules/expo-sqlite/wa-sqlite.0a1b.wasm')).toMatchObject({
      ...forGood,
      'content-type': 'application/wasm',
    });
    expect(await get('/sw.js')).toMatchObject({
      'cache-control': 'no-cache',
      etag: expect.any(String),
    });
  });

  it.each([
    '/_expo/static/js/web/index-old.js',
    '/assets/gone.ttf',
    '/robots.txt',
    '/sync/push',
    '/auth/code',
  ])('does not stand in for %s', async (address) => {
    expect(await get(address)).toMatchObject({ status: 404, 'cache-control': 'no-store' });
  });

  it.each(['/..%2fprivate.txt', '/assets/..%2f..%2fprivate.txt', '/%00.js', '/%E0%A4%A'])(
    'refuses %s',
    async (address) => {
      expect([400, 404]).toContain((await get(address)).status);
    },
  );

  it('runs only its own scripts, and talks only to its own origin', async () => {
    const page = await get('/');
    expect(page['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "connect-src 'self'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(page).toMatchObject({ 'x-content-type-options': 'nosniff' });
    expect(page).not.toHaveProperty('x-powered-by');
  });
});

describe('the API', () => {
  it('compresses a pull, and keeps it from caches and other origins', async () => {
    const dj = await signIn(server);
    await dj.push(manySaved(50));
    const headers = {
      Authorization: `Bearer ${dj.token}`,
      'Accept-Encoding': 'gzip',
      Origin: 'https://example.com',
    };
    const reply = await get('/sync/pull', headers);
    expect(reply).toMatchObject({
      status: 200,
      'content-encoding': 'gzip',
      'cache-control': 'no-store',
    });
    expect(reply).not.toHaveProperty('access-control-allow-origin');
  });

  it.each([
    ['invalid_request', '{"email":', {}],
    [
      'invalid_request',
      'email=nina@example.com',
      { 'Content-Type': 'application/x-www-form-urlencoded' },
    ],
    ['invalid_request', '{}', { 'Content-Encoding': 'gzip' }],
    ['too_large', { email: 'n'.repeat(100_000) }, {}],
  ])('answers an unusable body with %s', async (code, body, headers) => {
    expect((await call(server, 'POST /auth/code', { body, headers })).body).toEqual({
      error: { code, message: expect.any(String) },
    });
  });
});
