import { isHelpRequestOpen, type HelpRequest } from '@evenkeel/domain/helpRequests';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { findLatestHelpRequest } from '../data/repositories/helpRequests';
import { findRow } from '../data/syncedRows';
import { applyServerRows } from '../data/syncQueries';
import type { HelpAction } from '../stores/deviceStore';
import { useClock } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDeviceState } from './useDeviceState';

const POLL_INTERVAL_MS = 1000;

export interface HelpState {
  /** Undefined until the server has confirmed the request. */
  request: HelpRequest | undefined;
  pendingAction: HelpAction | undefined;
  /** The user still wants help, and caregivers can still answer. */
  isOpen: boolean;
}

/** Polls the server while the request is open. */
export function useHelpState(requestId: string): HelpState {
  const { outbox } = useServices().help;
  const [pendingActions] = useDeviceState('pendingHelpActions');
  const pendingAction = pendingActions.find((action) => action.requestId === requestId);
  const receivedRequest = useStore(outbox.store, (requests) => requests[requestId]);
  const { data: storedRequest } = useDatabaseQuery(['helpRequest', requestId], (db) =>
    findRow(db, 'helpRequests', requestId),
  );
  const request = storedRequest ?? receivedRequest;
  const isOpen = useClock((now) =>
    pendingAction ? pendingAction.type === 'send' : !!request && isHelpRequestOpen(request, now),
  );

  const isPolling = isOpen && !pendingAction;
  useEffect(() => {
    if (!isPolling) return undefined;
    // After a failed poll the last known state stays on the screen.
    const timer = setInterval(
      () => outbox.refreshRequest(requestId).catch(() => undefined),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPolling, outbox, requestId]);

  return { request, pendingAction, isOpen };
}

/** The id of the request that is being sent or is still open, if there is one. */
export function useOpenHelpRequestId(): string | undefined {
  const [pendingActions] = useDeviceState('pendingHelpActions');
  const { data: latestRequest } = useDatabaseQuery(['latestHelpRequest'], findLatestHelpRequest);
  const isLatestOpen = useClock((now) => !!latestRequest && isHelpRequestOpen(latestRequest, now));
  return (
    pendingActions.find(({ type }) => type === 'send')?.requestId ??
    (isLatestOpen ? latestRequest?.id : undefined)
  );
}

export function useDeleteHelpRequest(): (requestId: string) => Promise<void> {
  const { api, database } = useServices();
  return async (requestId) => {
    const tombstone = await api.sendRequest<HelpRequest>('DELETE', `/help-requests/${requestId}`);
    await database.write(({ db }) => applyServerRows(db, 'helpRequests', [tombstone]));
  };
}
