import * as z from 'zod';
import { timestampSchema } from './records';

export const planSchema = z.enum(['free', 'pro']);

/** The server's last word on the plan. A device never ends Pro by its own clock. */
export const entitlementSchema = z.object({
  plan: planSchema,
  proExpiresAt: timestampSchema.nullable(),
  /** The server's time of the answer. */
  verifiedAt: timestampSchema,
  storeTransactionId: z.string().optional(),
});

export type Plan = z.infer<typeof planSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
