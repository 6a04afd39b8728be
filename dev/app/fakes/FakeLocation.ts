import type { Position } from '@evenkeel/domain/helpRequests';
import type { LocationProvider } from '@evenkeel/mobile/platform/location';
import { FakePermission } from './FakePermission';

export class FakeLocation extends FakePermission implements LocationProvider {
  /** With null, the current position never resolves. */
  position: Position | null = { lat: 40.7128, lng: -74.006, accuracyM: 20, ageSec: 0 };

  async getLastKnownPosition(): Promise<Position | null> {
    return this.position;
  }

  async getCurrentPosition(): Promise<Position> {
    return this.position ?? new Promise(() => undefined);
  }
}
