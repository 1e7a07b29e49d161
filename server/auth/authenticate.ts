import type { NextFunction, Request, Response } from 'express';
import type { Context } from '../context';
import { signedOut } from '../refusal';
import { accountOf, type Account } from './tokens';

export type SignedInResponse = Response<unknown, { account: Account; token: string }>;

type Middleware = (
  request: Request,
  response: SignedInResponse,
  next: NextFunction,
) => Promise<void>;

/** Goes before the body is read, so that a stranger cannot make the server parse megabytes. */
export function authenticate(context: Context): Middleware {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token === undefined) throw signedOut();
    response.locals.account = await accountOf(context, token);
    response.locals.token = token;
    next();
  };
}
