import type { QueryExecutor } from '../database';
import { deviceState } from '../schema/device';

export async function readDeviceState(db: QueryExecutor): Promise<Record<string, unknown>> {
  const rows = await db.select().from(deviceState);
  return Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

export async function writeDeviceState(db: QueryExecutor, changes: object): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    const json = JSON.stringify(value);
    await db
      .insert(deviceState)
      .values({ key, json })
      .onConflictDoUpdate({ target: deviceState.key, set: { json } });
  }
}
