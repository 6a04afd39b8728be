import { addMilliseconds, type Clock, type Timestamp } from '@evenkeel/domain/time';

/** Stands still until it is moved. */
export class FakeClock implements Clock {
  constructor(private now: Timestamp) {}

  getNow(): Timestamp {
    return this.now;
  }

  setNow(now: Timestamp): void {
    this.now = now;
  }

  advanceBy(durationMs: number): void {
    this.now = addMilliseconds(this.now, durationMs);
  }
}
