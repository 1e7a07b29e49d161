import { randomUUID } from 'node:crypto';
import type { Change } from '@/domain/changes';
import { ATTEMPTS_RENEW_MS, CODE_LIFE_MS, MAX_ATTEMPTS, randomCode } from '../../server/auth/codes';
import { TOKEN_IDLE_MS } from '../../server/auth/tokens';
import { Refusal, signedOut } from '../../server/refusal';

export interface MemoryAccount {
  id: string;
  email: string;
  proUntil: number | null;
  version: number;
  /** In order of version. */
  records: Map<string, { change: Change; version: number; receivedAt: number }>;
}

interface HeldCode {
  code: string;
  used: boolean;
  expiresAt: number;
  attempts: number;
  renewAt: number;
}

const copyOf = (accounts: MemoryAccount[]) =>
  accounts.map((account) => ({ ...account, records: new Map(account.records) }));

/** The accounts, codes and tokens of the in-memory server. */
export function createMemoryAccounts(clock: () => number) {
  let accounts: MemoryAccount[] = [];
  let tokens = new Map<string, { id: string; usedAt: number }>();
  const codes = new Map<string, HeldCode>();

  const find = (email: string) => accounts.find((account) => account.email === email);

  function checkAttempts(attempts: number) {
    if (attempts >= MAX_ATTEMPTS) throw new Refusal('too_many_attempts', 'Too many wrong codes.');
  }

  function redeem(email: string, code: string) {
    const held = codes.get(email);
    if (held && !held.used && held.expiresAt > clock()) {
      checkAttempts(held.attempts++);
      held.used = held.code === code;
      if (held.used) return;
    }
    throw new Refusal('wrong_code', 'That code is wrong or has expired.');
  }

  return {
    find,
    all: () => accounts,
    codeFor: (email: string) => codes.get(email)?.code,
    signOut: (token: string) => void tokens.delete(token),

    sendCode(email: string) {
      const held = codes.get(email);
      const { attempts, renewAt } =
        held && !held.used && held.renewAt > clock()
          ? held
          : { attempts: 0, renewAt: clock() + ATTEMPTS_RENEW_MS };
      checkAttempts(attempts);
      const expiresAt = clock() + CODE_LIFE_MS;
      codes.set(email, { code: randomCode(), used: false, expiresAt, attempts, renewAt });
    },

    signIn(email: string, code: string) {
      redeem(email, code);
      let account = find(email);
      if (!account) {
        account = { id: randomUUID(), email, proUntil: null, version: 0, records: new Map() };
        accounts.push(account);
      }
      const token = randomUUID();
      tokens.set(token, { id: account.id, usedAt: clock() });
      return { token, account };
    },

    authenticate(token: string) {
      const held = tokens.get(token);
      const account = accounts.find(({ id }) => id === held?.id);
      if (!held || !account || clock() - held.usedAt >= TOKEN_IDLE_MS) throw signedOut();
      tokens.set(token, { ...held, usedAt: clock() });
      return account;
    },

    erase(account: MemoryAccount, code: string) {
      redeem(account.email, code);
      accounts = accounts.filter((other) => other !== account);
    },

    backup() {
      const saved = { accounts: copyOf(accounts), tokens: new Map(tokens) };
      return () => {
        accounts = copyOf(saved.accounts);
        tokens = new Map(saved.tokens);
      };
    },
  };
}
