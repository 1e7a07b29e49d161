import { readFileSync } from 'node:fs';
import { readSettings, serverSettings } from '../../server/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://blendline:hunter2@db.example.com/blendline',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Blendline <codes@example.com>',
  AUTH_SECRET: 's'.repeat(32),
};

const read = (more = {}) => readSettings(serverSettings, { ...REQUIRED, ...more });

it('has safe defaults, also for a setting left empty', () => {
  expect(read({ PORT: '', APP_STORE_BUNDLE_ID: ' ' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: 0,
    APP_STORE_ENVIRONMENTS: ['Production'],
  });
});

it('reads lists, and a database on a Unix socket', () => {
  const DATABASE_URL = 'postgresql:///blendline?host=/var/run/postgresql';
  expect(read({ DATABASE_URL, APP_STORE_ENVIRONMENTS: 'Production, Sandbox' })).toMatchObject({
    DATABASE_URL,
    APP_STORE_ENVIRONMENTS: ['Production', 'Sandbox'],
  });
});

it('names every missing setting at once', () => {
  expect(() => readSettings(serverSettings, {})).toThrow(
    /DATABASE_URL must.*SMTP_URL must.*MAIL_FROM must.*AUTH_SECRET must/s,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://root:hunter2@db.example.com/blendline'],
  ['SMTP_URL', 'mail.example.com:465'],
  ['MAIL_FROM', 'Nina'],
  ['AUTH_SECRET', 'hunter2'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'loud'],
  ['APP_STORE_ENVIRONMENTS', 'Xcode'],
  ['APP_STORE_ROOT_CERTIFICATE', 'missing.cer'],
  ['APP_STORE_ROOT_CERTIFICATE', 'package.json'],
])('explains %s=%s without repeating the value', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name} must`);
  expect(() => read({ [name]: value })).not.toThrow(value);
});

it('refuses half of the store settings', () => {
  expect(() => read({ APP_STORE_BUNDLE_ID: 'com.example.blendline' })).toThrow(
    /ROOT_CERTIFICATE must be set.*PRODUCT_IDS must be set/s,
  );
});

it('lists every setting in .env.example', () => {
  const listed = readFileSync('.env.example', 'utf8').match(/[A-Z_]+(?==)/g);
  expect(listed).toEqual(Object.keys(serverSettings.shape));
});
