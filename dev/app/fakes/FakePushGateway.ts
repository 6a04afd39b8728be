import type { Timestamp } from '@evenkeel/domain/time';
import type {
  NotificationPayload,
  NotificationResponse,
  PushGateway,
} from '@evenkeel/mobile/platform/pushGateway';
import { FakeEventSource } from './FakeEventSource';
import { FakePermission } from './FakePermission';

export class FakePushGateway extends FakePermission implements PushGateway {
  readonly scheduled = new Map<string, NotificationPayload & { at: Timestamp }>();
  readonly responses = new FakeEventSource<NotificationResponse>();
  private isRegistered = false;

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async schedule(at: Timestamp, payload: NotificationPayload): Promise<void> {
    if (!this.isRegistered) throw new Error(`schedule called before register: id=${payload.id}`);
    this.scheduled.set(payload.id, { ...payload, at });
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async clearNotifications(): Promise<void> {
    this.scheduled.clear();
  }

  subscribe(listener: (response: NotificationResponse) => void): () => void {
    return this.responses.subscribe(listener);
  }
}
