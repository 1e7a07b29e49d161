import { readFileSync } from 'node:fs';
import { X509Certificate } from '@peculiar/x509';
import * as z from 'zod';
import { APP_STORE_ENVIRONMENTS } from './entitlement/appStore';
import { DEFAULT_LIMITS } from './limits';

export const MEGABYTE = 1_000_000;

const STORE_SETTINGS = [
  'APP_STORE_ROOT_CERTIFICATE',
  'APP_STORE_BUNDLE_ID',
  'APP_STORE_PRODUCT_IDS',
] as const;

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
}

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const certificateFile = z.string().transform((file, { issues }) => {
  try {
    return new X509Certificate(new Uint8Array(readFileSync(file)));
  } catch {
    issues.push({
      code: 'custom',
      message: 'must be the path of a DER or PEM certificate',
      input: file,
    });
    return z.NEVER;
  }
});

export const databaseSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be an address such as postgres://user:password@host:5432/blendline',
  }),
});

export const serverSettings = databaseSettings
  .extend({
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an address such as smtps://user:password@host:465',
    }),
    MAIL_FROM: z.string('must be a sender such as Blendline <codes@example.com>').includes('@'),
    AUTH_SECRET: z.string('must have 32 characters or more: try `openssl rand -hex 32`').min(32),
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    DATABASE_CONNECTIONS: wholeNumber(1, 1000).default(10),
    STORAGE_QUOTA_MB: wholeNumber(1, 1_000_000).default(DEFAULT_LIMITS.storageBytes / MEGABYTE),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
    APP_STORE_ROOT_CERTIFICATE: certificateFile.optional(),
    APP_STORE_BUNDLE_ID: z.string().optional(),
    APP_STORE_PRODUCT_IDS: list.optional(),
    APP_STORE_ENVIRONMENTS: list
      .pipe(z.array(z.enum(APP_STORE_ENVIRONMENTS, 'must list Production, Sandbox or both')))
      .default(['Production']),
  })
  .check(({ value, issues }) => {
    const missing = STORE_SETTINGS.filter((name) => value[name] === undefined);
    if (missing.length === STORE_SETTINGS.length) return;
    const message = 'must be set along with the other APP_STORE settings';
    for (const name of missing)
      issues.push({ code: 'custom', path: [name], message, input: undefined });
  });

export type Settings = z.infer<typeof serverSettings>;

/** Names every wrong setting at once, and never its value. An empty one counts as not set. */
export function readSettings<Value>(
  schema: z.ZodType<Value>,
  environment: Record<string, string | undefined>,
): Value {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  throw new Error(
    ['Some settings are missing or wrong (see .env.example):', ...new Set(faults)].join('\n'),
  );
}
