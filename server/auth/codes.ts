import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@/domain/api';
import { MINUTE_MS } from '@/domain/time';
import type { Context } from '../context';
import type { Mail } from '../mail/mailer';
import { Refusal } from '../refusal';
import { keyedHash } from './keyedHash';

export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const MAX_ATTEMPTS = 5;
export const ATTEMPTS_RENEW_MS = 15 * MINUTE_MS;

// Attempts renew only with a new code, so no code is ever tried more than five times.
const STORE_CODE = `
  INSERT INTO sign_in_codes AS held (address_hash, code_hash, expires_at, attempts_renew_at)
  VALUES ($1, $2, $3, $4)
  ON CONFLICT (address_hash) DO UPDATE SET
    code_hash = excluded.code_hash,
    expires_at = excluded.expires_at,
    (attempts, attempts_renew_at) = (
      SELECT CASE WHEN renewed THEN 0 ELSE held.attempts END,
             CASE WHEN renewed THEN excluded.attempts_renew_at ELSE held.attempts_renew_at END
      FROM (SELECT held.code_hash IS NULL OR held.attempts_renew_at <= $5 AS renewed) AS budget
    )
  RETURNING attempts, attempts_renew_at`;

// Counting and comparing in one statement leaves no gap for parallel guesses.
const TRY_CODE = `
  UPDATE sign_in_codes SET
    attempts = attempts + 1,
    code_hash = CASE WHEN attempts < $4 THEN nullif(code_hash, $2) ELSE code_hash END
  WHERE address_hash = $1 AND code_hash IS NOT NULL AND expires_at > $3
  RETURNING attempts, attempts_renew_at, code_hash IS NULL AS matched`;

interface Budget {
  attempts: number;
  attempts_renew_at: Date;
}

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Blendline code`,
    text: [
      `Your Blendline code is ${code}`,
      `Enter it in the app within ${CODE_LIFE_MS / MINUTE_MS} minutes. It works once.`,
      'If you did not ask for it, ignore this mail and share the code with nobody.',
    ].join('\n\n'),
  };
}

function outOfAttempts(budget: Budget, now: number): Refusal {
  const waitMs = Math.max(0, budget.attempts_renew_at.getTime() - now);
  return new Refusal('too_many_attempts', 'Too many wrong codes. Ask for a new one later.', waitMs);
}

/** Mails a new code, which replaces any earlier one. It never looks at whether an account exists. */
export async function sendCode(context: Context, email: string): Promise<void> {
  const now = context.clock();
  const code = randomCode();
  const { rows } = await context.pool.query<Budget>(STORE_CODE, [
    keyedHash(context, email),
    keyedHash(context, email, code),
    new Date(now + CODE_LIFE_MS),
    new Date(now + ATTEMPTS_RENEW_MS),
    new Date(now),
  ]);
  const [budget] = rows;
  if (budget && budget.attempts >= MAX_ATTEMPTS) throw outOfAttempts(budget, now);

  try {
    await context.mailer.send(codeMail(email, code));
  } catch (err) {
    context.logger.error({ err }, 'Mail could not be sent: check SMTP_URL and MAIL_FROM');
    throw new Refusal('mail_unavailable', 'The code could not be mailed. Try again later.');
  }
}

/** Uses the code up, or refuses. */
export async function redeemCode(context: Context, email: string, code: string): Promise<void> {
  const now = context.clock();
  const { rows } = await context.pool.query<Budget & { matched: boolean }>(TRY_CODE, [
    keyedHash(context, email),
    keyedHash(context, email, code),
    new Date(now),
    MAX_ATTEMPTS,
  ]);
  const [attempt] = rows;
  if (attempt?.matched) return;
  if (attempt && attempt.attempts > MAX_ATTEMPTS) throw outOfAttempts(attempt, now);
  throw new Refusal('wrong_code', 'That code is wrong or has expired.');
}

export async function forgetOldCodes({ pool, clock }: Context): Promise<void> {
  await pool.query('DELETE FROM sign_in_codes WHERE greatest(expires_at, attempts_renew_at) < $1', [
    new Date(clock()),
  ]);
}
