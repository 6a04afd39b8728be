import { sumBy } from './collections';

/** Finished scheduled doses. As-needed doses and doses that are still due are not counted. */
export interface DoseCounts {
  taken: number;
  skipped: number;
  missed: number;
}

export function sumDoseCounts(counts: DoseCounts[]): DoseCounts {
  return {
    taken: sumBy(counts, ({ taken }) => taken),
    skipped: sumBy(counts, ({ skipped }) => skipped),
    missed: sumBy(counts, ({ missed }) => missed),
  };
}

/** Null without finished doses. Rounding never reaches 100 while any dose was not taken. */
export function getAdherencePercent({ taken, skipped, missed }: DoseCounts): number | null {
  const finishedCount = taken + skipped + missed;
  if (finishedCount === 0) return null;
  return taken === finishedCount ? 100 : Math.min(99, Math.round((100 * taken) / finishedCount));
}

export function formatAdherence(counts: DoseCounts): string {
  const percent = getAdherencePercent(counts);
  return percent === null ? '–' : `${percent}%`;
}
