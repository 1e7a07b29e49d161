import { createContext, use, type ComponentType } from 'react';
import type { DatabaseFiles } from '@/database/connection';
import type { Billing } from '@/domain/billing';
import type { Updates } from '@/platform/updates';

/** Draws one banner, and calls `onFail` if it has none to show. */
export type AdSlot = ComponentType<{ onFail(): void }>;

/** What an entry point hands to the app. */
export interface Services {
  databases: DatabaseFiles;
  clock(): number;
  newId(): string;
  /** The API's origin. Absent in a phone build made without one. */
  apiUrl: string | undefined;
  /** Absent where no store sells Pro. */
  billing: Billing | undefined;
  AdSlot: AdSlot;
  /** Absent where an app store brings new versions. */
  updates?: Updates;
  /** An extra section at the end of Settings. */
  SettingsExtra?: ComponentType;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point handed in no services');
  return services;
}
