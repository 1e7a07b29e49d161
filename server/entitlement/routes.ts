import { Router } from 'express';
import * as z from 'zod';
import { authenticate, type SignedInResponse } from '../auth/authenticate';
import { accountOf } from '../auth/tokens';
import type { Context } from '../context';
import { smallBody } from '../http/body';
import { countRequest } from '../http/rateLimit';
import { parseRequest } from '../refusal';
import { recordPurchase } from './purchases';
import { verifyReceipt } from './verifier';

const verifyRequest = z.object({ receipt: z.string() });

export function entitlementRoutes(context: Context): Router {
  return Router().post(
    '/entitlement/verify',
    authenticate(context),
    smallBody,
    async (request, response: SignedInResponse) => {
      const { account, token } = response.locals;
      const { receipt } = parseRequest(verifyRequest, request.body);
      await countRequest(context, 'receiptsPerAccount', account.id);
      const { store, purchase } = await verifyReceipt(context.verifiers, receipt);
      await recordPurchase(context, account, store, purchase);
      response.json((await accountOf(context, token)).plan);
    },
  );
}
