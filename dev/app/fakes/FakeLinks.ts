import type { Links } from '@evenkeel/mobile/platform/links';

export class FakeLinks implements Links {
  readonly dialedNumbers: string[] = [];
  settingsOpenCount = 0;
  onOpen?: (description: string) => void;

  async dialNumber(phone: string): Promise<void> {
    this.dialedNumbers.push(phone);
    this.onOpen?.(`The dialer opens with ${phone}.`);
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount++;
    this.onOpen?.("The system's settings for Evenkeel open.");
  }
}
