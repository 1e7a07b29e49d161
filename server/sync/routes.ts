import { Router } from 'express';
import * as z from 'zod';
import type { PushReply } from '@/domain/api';
import { toTimestamp } from '@/domain/time';
import { authenticate, type SignedInResponse } from '../auth/authenticate';
import type { Context } from '../context';
import { pushBody } from '../http/body';
import { countRequest } from '../http/rateLimit';
import { parseRequest } from '../refusal';
import { answerBatch } from './batch';
import { answerPull } from './pull';
import { storeChanges } from './store';

const pullQuery = z.object({ since: z.string().max(100).default('') });

export function syncRoutes(context: Context): Router {
  const router = Router();
  const signedIn = authenticate(context);

  router.get('/sync/pull', signedIn, async (request, response: SignedInResponse) => {
    const { since } = parseRequest(pullQuery, request.query);
    response.type('json').send(await answerPull(context, response.locals.account, since));
  });

  router.post('/sync/push', signedIn, pushBody, async (request, response: SignedInResponse) => {
    const { id, head } = response.locals.account;
    await countRequest(context, 'transfersPerAccount', id);
    const answer = await answerBatch(request.body, head.epoch, (changes) =>
      storeChanges(context, id, changes),
    );
    response.json({ ...answer, serverTime: toTimestamp(context.clock()) } satisfies PushReply);
  });

  return router;
}
