import {
  MINUTE_MS,
  SECOND_MS,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type Timestamp,
} from '@evenkeel/domain/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useProfile } from './useProfile';

const TICK_INTERVAL_MS = SECOND_MS / 4;

/** A value derived from the current time. The component renders again only when the value changes. */
export function useClock<Value extends string | number | boolean>(
  deriveValue: (now: Timestamp) => Value,
): Value {
  const { clock, lifecycle } = useServices().platform;
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, TICK_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(onTick);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.getNow()));
}

/** The date in the profile's time zone. It rolls over at midnight. */
export function useToday(): LocalDate {
  const { timeZone } = useProfile();
  return useClock((now) => toLocalDate(now, timeZone));
}

export function useCurrentMinute(): Timestamp {
  return useClock((now) => toTimestamp(Math.floor(Date.parse(now) / MINUTE_MS) * MINUTE_MS));
}
