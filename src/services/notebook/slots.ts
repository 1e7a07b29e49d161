import * as z from 'zod';
import type { LocalValues } from '@/database/localValues';
import { entitlementSchema, type Entitlement, type Plan } from '@/domain/entitlement';

/** A typed place among a database's local values. Its key is part of the stored format. */
export interface Slot<T> {
  key: string;
  schema: z.ZodType<T>;
}

export function parseSlot<T>(slot: Slot<T>, stored: unknown): T | undefined {
  return stored === undefined ? undefined : slot.schema.safeParse(stored).data;
}

export function readSlot<T>(values: LocalValues, slot: Slot<T>): T | undefined {
  return parseSlot(slot, values[slot.key]);
}

export function slotValue<T>(slot: Slot<T>, value: T | undefined): LocalValues {
  return { [slot.key]: value };
}

export const DEVICE_ID: Slot<string> = { key: 'deviceId', schema: z.string() };

/** Milliseconds to add to this device's clock to get the server's. */
export const CLOCK_OFFSET: Slot<number> = { key: 'clockOffset', schema: z.number() };

export const ENTITLEMENT: Slot<Entitlement> = { key: 'entitlement', schema: entitlementSchema };

export function planOf(values: LocalValues): Plan {
  return readSlot(values, ENTITLEMENT)?.plan ?? 'free';
}
