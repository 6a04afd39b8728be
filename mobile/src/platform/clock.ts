import type { Clock } from '@evenkeel/domain/time';

export const systemClock: Clock = { getNow: () => new Date().toISOString() };

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
