import type { DatabaseFiles } from '@/database/connection';
import type { TokenStore } from '@/platform/tokens';
import { openNotebook, type Notebook } from '../notebook';

/** What accounts need of the device that they are kept on. */
export interface Device {
  databases: DatabaseFiles;
  tokens: TokenStore;
  apiUrl: string | undefined;
  fetch: typeof fetch;
  clock(): number;
  newId(): string;
  /** Removes what an account keeps outside its database. */
  forget(ownerId: string | undefined): Promise<void>;
}

function databaseOf(ownerId: string | undefined): string {
  return ownerId === undefined ? 'blendline.db' : `account-${ownerId}.db`;
}

/** Opens this device's copy of an account, or without an id, the anonymous notebook. */
export async function openCopy(device: Device, ownerId: string | undefined): Promise<Notebook> {
  const { databases, clock, newId } = device;
  const connection = await databases.open(databaseOf(ownerId));
  return openNotebook({ connection, ownerId, clock, newId });
}

export async function withCopy(
  device: Device,
  ownerId: string | undefined,
  work: (copy: Notebook) => Promise<void>,
): Promise<void> {
  const copy = await openCopy(device, ownerId);
  await work(copy).finally(copy.close);
}

export async function removeCopy(device: Device, ownerId: string | undefined): Promise<void> {
  await device.databases.remove(databaseOf(ownerId));
  await device.forget(ownerId);
}
