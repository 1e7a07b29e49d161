import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { ReceiptVerifier } from './entitlement/verifier';
import type { Limits } from './limits';
import type { Mailer } from './mail/mailer';

/** All that the server takes from outside. An entry point builds it. */
export interface Context {
  pool: Pool;
  mailer: Mailer;
  /** One for each store that sells Pro. */
  verifiers: readonly ReceiptVerifier[];
  /** The time, in milliseconds since 1970. */
  clock: () => number;
  logger: Logger;
  authSecret: string;
  limits: Limits;
}
