import type { PermissionStatus } from '@evenkeel/mobile/platform/permissions';

export class FakePermission {
  permission: PermissionStatus = 'undetermined';
  /** What the user answers to the system's prompt, which appears only once. */
  promptAnswer: PermissionStatus = 'granted';

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }
}
