import type { HelpRequest } from '@evenkeel/domain/helpRequests';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyServerRows } from '../../data/syncQueries';
import type { HelpAction } from '../../stores/deviceStore';
import type { ServiceContext } from '../serviceContext';
import type { HelpLocation } from './helpLocation';

/** The help actions that the server has not confirmed, and its answers. */
export interface HelpOutbox {
  /** The server's latest copy of each request, by id. */
  store: StoreApi<Record<string, HelpRequest>>;
  listActions(): HelpAction[];
  /** Replaces any pending action for the same request. */
  addAction(action: HelpAction): HelpAction;
  /** Rejects if the server does not confirm, and the action stays pending. */
  submitAction(action: HelpAction): Promise<void>;
  /** Reads a request from the server. Finding it proves that its `send` action arrived. */
  refreshRequest(requestId: string, timeoutMs?: number): Promise<void>;
}

export function createHelpOutbox(
  { api, database, deviceStore }: ServiceContext,
  location: HelpLocation,
): HelpOutbox {
  const store = createStore<Record<string, HelpRequest>>(() => ({}));
  const listActions = (): HelpAction[] => deviceStore.getState().pendingHelpActions;

  // Help runs from memory, so it neither waits for the database nor fails with it.
  function saveActions(pendingHelpActions: HelpAction[]): void {
    deviceStore.saveState({ pendingHelpActions }).catch(() => undefined);
  }

  function saveRequest(request: HelpRequest): void {
    const knownRequest = store.getState()[request.id];
    const isOutdated = knownRequest?.cancelled && !request.cancelled;
    if (isOutdated || JSON.stringify(request) === JSON.stringify(knownRequest)) return;
    store.setState({ [request.id]: request });
    database
      .write(({ db }) => applyServerRows(db, 'helpRequests', [request]))
      .catch(() => undefined);
  }

  function completeAction(action: HelpAction): void {
    if (!listActions().includes(action)) return;
    saveActions(listActions().filter((other) => other !== action));
    if (action.type === 'send') location.startSharing(action.requestId);
  }

  function postAction({ type, requestId: id, requestedAt }: HelpAction): Promise<HelpRequest> {
    if (type === 'cancel') {
      return api.sendRequest('POST', `/help-requests/${id}/cancel`, { sentAt: requestedAt });
    }
    const body =
      type === 'send'
        ? { id, locationShared: location.isPermitted() }
        : { id, historyOnly: true, sentAt: requestedAt };
    return api.sendRequest('POST', '/help-requests', body);
  }

  return {
    store,
    listActions,
    addAction(action) {
      saveActions([
        ...listActions().filter((other) => other.requestId !== action.requestId),
        action,
      ]);
      return action;
    },
    async submitAction(action) {
      saveRequest(await postAction(action));
      completeAction(action);
    },
    async refreshRequest(requestId, timeoutMs) {
      saveRequest(
        await api.sendRequest('GET', `/help-requests/${requestId}`, undefined, timeoutMs),
      );
      const sendAction = listActions().find(
        (action) => action.requestId === requestId && action.type === 'send',
      );
      if (sendAction) completeAction(sendAction);
    },
  };
}
