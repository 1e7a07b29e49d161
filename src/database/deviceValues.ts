import type { DatabaseFiles } from './connection';
import { loadLocalValues, saveLocalValues, type LocalValues } from './localValues';

/** The few values that belong to the device and to none of its accounts. */
export interface DeviceValues {
  /** As they stood on opening. */
  values: LocalValues;
  save(values: LocalValues): Promise<void>;
}

export async function openDeviceValues(databases: DatabaseFiles): Promise<DeviceValues> {
  const sql = await databases.open('device.db');
  try {
    await sql.execAsync(
      'CREATE TABLE IF NOT EXISTS local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    );
    return {
      values: await loadLocalValues(sql),
      save: (values) => saveLocalValues(sql, values),
    };
  } catch (error) {
    await sql.closeAsync();
    throw error;
  }
}
