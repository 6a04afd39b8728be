const MAX_INTERVAL_COUNT = 4;

/** Evenly spaced whole numbers from 0 to at least `maxValue`. */
export function getCountTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return Array.from(
    { length: Math.max(2, Math.ceil(maxValue / step)) + 1 },
    (_, index) => index * step,
  );
}

/** At most `maxCount` evenly spaced indexes into a list of `itemCount`, starting at the first. */
export function getLabelIndexes(itemCount: number, maxCount: number): number[] {
  const step = Math.ceil(itemCount / maxCount);
  return Array.from({ length: Math.ceil(itemCount / step) }, (_, index) => index * step);
}

/** Three ticks whose ends are the multiples of 10 around the values. */
export function getValueTicks(minValue: number, maxValue: number): number[] {
  const top = Math.max(10, 10 * Math.ceil(maxValue / 10));
  const bottom = Math.min(top - 10, 10 * Math.floor(minValue / 10));
  return [bottom, (bottom + top) / 2, top];
}
