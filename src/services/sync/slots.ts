import * as z from 'zod';
import { timestampSchema } from '@/domain/records';
import type { Timestamp } from '@/domain/time';
import type { Slot } from '../notebook';

export const CURSOR: Slot<string> = { key: 'sync:cursor', schema: z.string() };

/** When this copy last caught up with the server. Absent until its first download is complete. */
export const SYNCED_AT: Slot<Timestamp> = { key: 'sync:at', schema: timestampSchema };

/** How many pulled records wait for a version of the app that can read them. */
export const UNREADABLE: Slot<number> = { key: 'sync:unreadable', schema: z.int() };
