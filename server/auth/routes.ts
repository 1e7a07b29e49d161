import { Router } from 'express';
import * as z from 'zod';
import { codeSchema, emailSchema, type SignInReply } from '@/domain/api';
import type { Context } from '../context';
import { smallBody } from '../http/body';
import { countRequest, networkOf } from '../http/rateLimit';
import { parseRequest } from '../refusal';
import { authenticate, type SignedInResponse } from './authenticate';
import { redeemCode, sendCode } from './codes';
import { accountOf, issueToken, revokeToken } from './tokens';

const codeRequest = z.object({ email: emailSchema });
const signInRequest = z.object({ email: emailSchema, code: codeSchema });
const deletionRequest = z.object({ code: codeSchema });

export function authRoutes(context: Context): Router {
  const router = Router();
  const signedIn = authenticate(context);

  router.post('/auth/code', smallBody, async (request, response) => {
    const { email } = parseRequest(codeRequest, request.body);
    await countRequest(context, 'codesPerIp', networkOf(request.ip));
    await countRequest(context, 'codesPerAddress', email);
    await sendCode(context, email);
    response.status(204).end();
  });

  router.post('/auth/signin', smallBody, async (request, response) => {
    const { email, code } = parseRequest(signInRequest, request.body);
    await countRequest(context, 'signInsPerIp', networkOf(request.ip));
    await redeemCode(context, email, code);
    const token = await issueToken(context, email);
    const account = await accountOf(context, token);
    const { plan, serverTime } = account.plan;
    response.json({
      token,
      user: { id: account.id, email, plan },
      serverTime,
    } satisfies SignInReply);
  });

  router.post('/auth/signout', signedIn, async (_request, response: SignedInResponse) => {
    await revokeToken(context, response.locals.token);
    response.status(204).end();
  });

  router.delete('/account', signedIn, smallBody, async (request, response: SignedInResponse) => {
    const { id, email } = response.locals.account;
    await redeemCode(context, email, parseRequest(deletionRequest, request.body).code);
    // Records and tokens go with it.
    await context.pool.query('DELETE FROM users WHERE id = $1', [id]);
    response.status(204).end();
  });

  return router;
}
