import type { Authenticator } from '@evenkeel/mobile/platform/authenticator';

export class FakeAuthenticator implements Authenticator {
  isDeviceLockSet = true;
  isOwnerPresent = true;

  async hasDeviceLock(): Promise<boolean> {
    return this.isDeviceLockSet;
  }

  async authenticateOwner(): Promise<boolean> {
    return this.isDeviceLockSet && this.isOwnerPresent;
  }
}
