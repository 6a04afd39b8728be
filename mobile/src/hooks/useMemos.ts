import type { Memo } from '@evenkeel/domain/memos';
import { useServices } from '../contexts/ServicesContext';
import { ALL_TIME, createPageQuery, PAGE_SIZE } from '../data/paging';
import { deleteMemo, listMemos, listReportMemos } from '../data/repositories/memos';
import { findRow, updateRow } from '../data/syncedRows';
import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';

export function useLatestMemos(): QueryState<Memo[]> {
  return useDatabaseQuery(['latestMemos'], (db) =>
    listMemos(db, createPageQuery(ALL_TIME, PAGE_SIZE)),
  );
}

export function useVoiceMemo(id: string): QueryState<Memo | null> {
  return useDatabaseQuery(['memo', id], (db) => findRow(db, 'memos', id));
}

export function useReportMemos(): QueryState<Memo[]> {
  return useDatabaseQuery(['reportMemos'], listReportMemos);
}

interface MemoMutations {
  updateMemo(id: string, changes: Partial<Memo>): Promise<void>;
  deleteMemo(id: string): Promise<void>;
}

export function useMemoMutations(): MemoMutations {
  const { sync } = useServices();
  return {
    updateMemo: (id, changes) =>
      sync.saveChanges((transaction) => updateRow(transaction, 'memos', id, changes)),
    deleteMemo: (id) => sync.saveChanges((transaction) => deleteMemo(transaction, id)),
  };
}
