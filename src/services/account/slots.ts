import * as z from 'zod';
import type { Slot } from '../notebook';

/** The DJ chose "Continue offline". */
export const WELCOMED: Slot<boolean> = { key: 'welcomed', schema: z.boolean() };
