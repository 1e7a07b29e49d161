import { RETENTION_DAYS } from '@/domain/deleted';
import { DAY_MS } from '@/domain/time';

export const PURGE_AFTER_MS = RETENTION_DAYS * DAY_MS;

export interface Rate {
  requests: number;
  minutes: number;
}

const RATES = {
  codesPerAddress: { requests: 5, minutes: 15 },
  // A venue or a mobile network puts many people behind one IP address.
  codesPerIp: { requests: 60, minutes: 60 },
  signInsPerIp: { requests: 300, minutes: 60 },
  receiptsPerAccount: { requests: 120, minutes: 60 },
  /** Pushes, and pulls that have something to fetch. */
  transfersPerAccount: { requests: 3000, minutes: 1 },
} satisfies Record<string, Rate>;

export type RateName = keyof typeof RATES;

export interface Limits {
  rates: Record<RateName, Rate>;
  /** Of JSON per account. A library of 100,000 tracks takes about 50 MB. */
  storageBytes: number;
  pageChanges: number;
  /** A reply ends with the record that takes it past this size. */
  replyBytes: number;
}

export const DEFAULT_LIMITS: Limits = {
  rates: RATES,
  storageBytes: 1_000_000_000,
  pageChanges: 5000,
  replyBytes: 4_000_000,
};

export const MAX_PAYLOAD_DEPTH = 32;

/** For every request but a push. An App Store receipt takes about 6 kB. */
export const MAX_BODY_BYTES = 64_000;
