import type { Accessibility, AccessibilitySetting } from '@evenkeel/mobile/platform/accessibility';

export class FakeAccessibility implements Accessibility {
  readonly enabledSettings = new Set<AccessibilitySetting>();
  readonly announcements: string[] = [];

  subscribe(setting: AccessibilitySetting, listener: (isEnabled: boolean) => void): () => void {
    listener(this.enabledSettings.has(setting));
    return () => undefined;
  }

  announceText(text: string): void {
    this.announcements.push(text);
  }
}
