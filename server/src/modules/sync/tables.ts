import { SYNC_ROW_SCHEMAS, type SyncTableName } from '@evenkeel/domain/sync';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { effectEntries, effectNames, memos, seizures, seizureTypes } from '../../db/schema/diary';
import { caregivers, helpRequests } from '../../db/schema/help';
import { doseEvents, medications, medicationSchedules } from '../../db/schema/medications';
import { rings, sleepSessions } from '../../db/schema/sleep';

interface SyncTable {
  table: PgTable & Record<'userId' | 'id' | 'updatedAt' | 'deleted' | 'revision', PgColumn>;
  /** The values that replace a tombstone's free text. */
  erasedFields?: Record<string, unknown>;
  /** Fields that a push cannot set. */
  serverFields?: string[];
  requiresPremium?: boolean;
  /** Per user, for a table that the server reads whole. Tombstones do not count. */
  maxRowCount?: number;
}

export const SYNC_TABLES: Record<SyncTableName, SyncTable> = {
  caregivers: { table: caregivers, erasedFields: { name: '', phone: '', relationship: '' } },
  helpRequests: { table: helpRequests },
  seizureTypes: { table: seizureTypes, erasedFields: { label: '' } },
  seizures: { table: seizures, erasedFields: { notes: '', triggers: [] } },
  effectNames: { table: effectNames, erasedFields: { label: '' } },
  effectEntries: { table: effectEntries, erasedFields: { notes: '' } },
  doseEvents: { table: doseEvents },
  medications: {
    table: medications,
    maxRowCount: 200,
    erasedFields: { name: '', termCode: null, unit: '', form: '' },
  },
  medicationSchedules: { table: medicationSchedules, maxRowCount: 5000 },
  memos: { table: memos, erasedFields: { title: '', fileUri: '' }, serverFields: ['remotePath'] },
  rings: { table: rings, requiresPremium: true },
  sleepSessions: {
    table: sleepSessions,
    erasedFields: { samples: '', recordings: [] },
    requiresPremium: true,
  },
};

/** The columns that phones see: those named in the table's domain schema. */
export function getSyncedColumns(tableName: SyncTableName): Record<string, PgColumn> {
  const columnEntries = Object.entries(getTableColumns(SYNC_TABLES[tableName].table));
  return Object.fromEntries(
    columnEntries.filter(([fieldName]) => fieldName in SYNC_ROW_SCHEMAS[tableName].shape),
  );
}
