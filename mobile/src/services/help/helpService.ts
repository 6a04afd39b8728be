import { isHelpRecipient, type Caregiver } from '@evenkeel/domain/caregivers';
import { HELP_UNDO_WINDOW_MS } from '@evenkeel/domain/helpRequests';
import { buildComposerHelpText } from '@evenkeel/domain/smsTexts';
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '@evenkeel/domain/time';
import { listCaregivers } from '../../data/repositories/caregivers';
import type { HelpAction } from '../../stores/deviceStore';
import { isFinalRefusal } from '../errors';
import type { ServiceContext } from '../serviceContext';
import { waitForMs } from '../timers';
import { createHelpLocation, type HelpLocation } from './helpLocation';
import { createHelpOutbox, type HelpOutbox } from './helpOutbox';

const RETRY_INTERVAL_MS = SECOND_MS;
const RETRY_COUNT_BEFORE_COMPOSER = 3;
/** A request older than this could alarm caregivers after the fact, so the user is asked first. */
const MAX_UNCONFIRMED_AGE_MS = 2 * MINUTE_MS;
const LOOKUP_TIMEOUT_MS = 3 * SECOND_MS;

export interface HelpService {
  location: HelpLocation;
  outbox: HelpOutbox;
  /** Posts the request before it returns. `recipients` are for the composer, if it is needed. */
  requestHelp(recipients: Caregiver[]): HelpAction;
  /** Rejects if the server does not confirm. The cancellation is then retried. */
  cancelRequest(requestId: string): Promise<void>;
  /** Without `text`, the message asks for help. */
  openComposer(recipients: Caregiver[], text?: string): Promise<void>;
  retryPendingActions(): void;
}

export function createHelpService(context: ServiceContext): HelpService {
  const { api, database, deviceStore, networkStore, platform, signal, toastStore } = context;
  const { clock } = platform;
  const location = createHelpLocation(context);
  const outbox = createHelpOutbox(context, location);
  const isPending = (action: HelpAction): boolean =>
    !signal.aborted && outbox.listActions().includes(action);
  let isConfirmationOpen = false;
  let latestSend: HelpAction | null = null;

  /** A failed action stays pending for the next attempt. */
  function attemptAction(action: HelpAction): void {
    outbox.submitAction(action).catch(() => undefined);
  }

  async function openComposer(recipients: Caregiver[], text?: string): Promise<void> {
    const { profile } = deviceStore.getState();
    if (!profile) return;
    try {
      const body = text ?? buildComposerHelpText(profile, await location.getRecentPosition());
      await platform.smsComposer.openComposer(
        recipients.map(({ phone }) => phone),
        body,
      );
    } catch {
      toastStore.showToast("This phone couldn't open a text. Please call instead.", 'error');
    }
  }

  async function sendOrOpenComposer(action: HelpAction, recipients: Caregiver[]): Promise<void> {
    let canReachServer = networkStore.getState().isOnline && api.session.getState().token !== null;
    outbox.submitAction(action).catch((error: unknown) => {
      if (isFinalRefusal(error)) canReachServer = false;
    });
    for (
      let retryCount = 0;
      canReachServer && retryCount < RETRY_COUNT_BEFORE_COMPOSER;
      retryCount++
    ) {
      await waitForMs(RETRY_INTERVAL_MS);
      if (!isPending(action)) return;
      // The last attempt stays in flight, because Android halts timers behind the composer.
      attemptAction(action);
    }
    await openComposer(recipients);
  }

  function sendRequest(requestId: string, recipients: Caregiver[]): HelpAction {
    // A delayed "I'm OK" for an earlier request must not reach caregivers after this one.
    for (const earlierAction of outbox.listActions()) {
      if (earlierAction.requestId !== requestId) {
        outbox.addAction({ ...earlierAction, type: 'record' });
      }
    }
    const action = outbox.addAction({ type: 'send', requestId, requestedAt: clock.getNow() });
    void sendOrOpenComposer(action, recipients);
    location.startLocating();
    return action;
  }

  async function confirmStaleSend(action: HelpAction): Promise<void> {
    // The request may have arrived although its response did not.
    await outbox.refreshRequest(action.requestId, LOOKUP_TIMEOUT_MS).catch(() => undefined);
    if (!isPending(action)) return;
    const choice = await platform.dialogs.chooseAction({
      title: 'Not sent. Send now?',
      message:
        "You asked for help more than 2 minutes ago, and Evenkeel couldn't send the request.",
      actions: [{ label: 'Send now' }],
      cancelLabel: "Don't send",
    });
    if (!isPending(action)) return;
    if (choice) {
      sendRequest(action.requestId, (await database.read(listCaregivers)).filter(isHelpRecipient));
    } else {
      attemptAction(outbox.addAction({ ...action, type: 'record' }));
    }
  }

  function retryPendingActions(): void {
    for (const action of outbox.listActions()) {
      const needsConsent =
        action.type === 'send' &&
        getElapsedMs(action.requestedAt, clock.getNow()) >= MAX_UNCONFIRMED_AGE_MS;
      if (!needsConsent) {
        attemptAction(action);
      } else if (!isConfirmationOpen) {
        isConfirmationOpen = true;
        void confirmStaleSend(action).finally(() => (isConfirmationOpen = false));
      }
    }
  }

  /** A second press within the undo window is a shaking finger, not a second request. */
  function requestHelp(recipients: Caregiver[]): HelpAction {
    if (
      !latestSend ||
      Math.abs(getElapsedMs(latestSend.requestedAt, clock.getNow())) >= HELP_UNDO_WINDOW_MS
    ) {
      latestSend = sendRequest(platform.generateId(), recipients);
    }
    return latestSend;
  }

  function cancelRequest(requestId: string): Promise<void> {
    latestSend = null;
    const requestedAt =
      outbox.listActions().find((action) => action.requestId === requestId)?.requestedAt ??
      clock.getNow();
    return outbox.submitAction(outbox.addAction({ type: 'cancel', requestId, requestedAt }));
  }

  return {
    location,
    outbox,
    openComposer,
    retryPendingActions,
    requestHelp,
    cancelRequest,
  };
}
