import { MAX_SAMPLE_GAP_SEC, type SleepSample } from './sleepSamples';

const MIN_DROP = 3;
const MIN_DIP_SEC = 10;
const MIN_BASELINE_SEC = 30;
/** Also the longest dip: by then the baseline that it fell from has left the window. */
export const BASELINE_WINDOW_SEC = 120;

export interface OxygenDip {
  offsetSec: number;
  durationSec: number;
  baseline: number;
  lowestSample: SleepSample;
}

/** The median of a sliding window, from a count of each SpO₂ value, so nothing is sorted. */
class RollingBaseline {
  private readonly samples: SleepSample[] = [];
  private readonly countsBySpo2 = new Map<number, number>();
  private durationSec = 0;

  addSample(sample: SleepSample): void {
    this.samples.push(sample);
    this.countSample(sample, 1);
  }

  /** The upper middle value of the window before `offsetSec`, or null if it is too short. */
  getValueAt(offsetSec: number): number | null {
    while (this.samples[0] && this.samples[0].offsetSec < offsetSec - BASELINE_WINDOW_SEC) {
      this.countSample(this.samples[0], -1);
      this.samples.shift();
    }
    if (this.durationSec < MIN_BASELINE_SEC) return null;

    let spo2 = 101;
    for (let remainingCount = Math.ceil(this.samples.length / 2); remainingCount > 0;) {
      spo2--;
      remainingCount -= this.countsBySpo2.get(spo2) ?? 0;
    }
    return spo2;
  }

  private countSample({ spo2, intervalSec }: SleepSample, change: 1 | -1): void {
    this.countsBySpo2.set(spo2, (this.countsBySpo2.get(spo2) ?? 0) + change);
    this.durationSec += change * intervalSec;
  }
}

function isDipContinued(dip: OxygenDip, sample: SleepSample, previousOffsetSec: number): boolean {
  return (
    sample.spo2 <= dip.baseline - MIN_DROP &&
    sample.offsetSec - previousOffsetSec <= MAX_SAMPLE_GAP_SEC &&
    sample.offsetSec - dip.offsetSec < BASELINE_WINDOW_SEC
  );
}

export function findOxygenDips(samples: SleepSample[]): OxygenDip[] {
  const dips: OxygenDip[] = [];
  const rollingBaseline = new RollingBaseline();
  let openDip: OxygenDip | null = null;
  let previousOffsetSec = 0;

  for (const sample of samples) {
    const { offsetSec, intervalSec, spo2 } = sample;
    if (openDip && isDipContinued(openDip, sample, previousOffsetSec)) {
      openDip.durationSec = offsetSec - openDip.offsetSec + intervalSec;
      if (spo2 < openDip.lowestSample.spo2) openDip.lowestSample = sample;
    } else {
      const baseline = rollingBaseline.getValueAt(offsetSec);
      const isDrop = baseline !== null && spo2 <= baseline - MIN_DROP;
      openDip = isDrop
        ? { offsetSec, durationSec: intervalSec, baseline, lowestSample: sample }
        : null;
      if (openDip) dips.push(openDip);
      else rollingBaseline.addSample(sample);
    }
    previousOffsetSec = offsetSec;
  }
  return dips.filter((dip) => dip.durationSec >= MIN_DIP_SEC);
}
