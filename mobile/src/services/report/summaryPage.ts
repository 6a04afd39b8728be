import { formatAdherence } from '@evenkeel/domain/adherence';
import { averageBy } from '@evenkeel/domain/collections';
import { RING_DISCLAIMER, WELLNESS_DISCLAIMER } from '@evenkeel/domain/disclaimer';
import {
  formatCount,
  formatDate,
  formatDateRange,
  formatDuration,
  formatNumber,
  formatRate,
  joinDetails,
} from '@evenkeel/domain/format';
import { html, type Html } from '@evenkeel/domain/html';
import { formatAmount, formatRegimen } from '@evenkeel/domain/medicationText';
import { countDays, getPreviousRange } from '@evenkeel/domain/periods';
import { formatTimeZone } from '@evenkeel/domain/regions';
import { getDailyTotal } from '@evenkeel/domain/schedules';
import { formatFrequencyChange, type SeizureTypeSummary } from '@evenkeel/domain/seizureStatistics';
import { getSeverityLabel } from '@evenkeel/domain/severity';
import { formatSleepDuration } from '@evenkeel/domain/sleepText';
import { toLocalDate } from '@evenkeel/domain/time';
import { renderWeeklyChart } from './reportChart';
import type { ReportData, ReportMedication } from './reportData';
import { EMPTY_CELL, renderTable } from './reportTable';

// These keep the summary on one page. The later pages list everything.
const MAX_SIDE_EFFECT_COUNT = 4;
const MAX_QUESTION_COUNT = 4;

function renderFigures({ summary, asNeededDoses }: ReportData): Html {
  const { count, previousCount, prolongedCount, fromSleepCount } = summary.seizures;
  const figures: [number, string][] = [
    [count, 'Seizures'],
    [previousCount, `In the ${formatCount(countDays(summary.range), 'day')} before`],
    [prolongedCount, 'Lasted 5 min or more'],
    [fromSleepCount, 'From sleep'],
    [asNeededDoses.length, 'Rescue or as-needed doses'],
  ];
  return html`<div class="figures">
    ${figures.map(([value, label]) => html`<div><b>${formatNumber(value)}</b>${label}</div>`)}
  </div>`;
}

/** Without this, a doctor would read the time before the diary as seizure-free. */
function renderCoverageNote({ summary, diaryStartedAt, timeZone }: ReportData): Html {
  const startDate = toLocalDate(diaryStartedAt, timeZone);
  if (startDate <= getPreviousRange(summary.range).startDate) return html``;
  return html`<p>
    <b>The diary begins on ${formatDate(startDate)}.</b> Earlier days have no record, and count as
    zero in rates and comparisons.
  </p>`;
}

function toTypeCells({
  label,
  count,
  ratePer28Days,
  previousCount,
  lastDate,
  medianDurationSec,
  longestDurationSec,
}: SeizureTypeSummary): string[] {
  const durations = [medianDurationSec, longestDurationSec].map((durationSec) =>
    durationSec === null ? EMPTY_CELL : formatDuration(durationSec),
  );
  return [
    label,
    formatNumber(count),
    formatRate(ratePer28Days),
    formatNumber(previousCount),
    formatFrequencyChange(count, previousCount),
    lastDate ? formatDate(lastDate) : EMPTY_CELL,
    ...durations,
  ];
}

function toMedicationCells(
  { medication, regimen, isStopped, counts }: ReportMedication,
  { asNeededDoses }: ReportData,
): (string | number)[] {
  const nameCells = [
    isStopped ? `${medication.name} (stopped)` : medication.name,
    formatRegimen(medication, regimen),
  ];
  if (medication.asNeeded) {
    const takenCount = asNeededDoses.filter(
      ({ medicationId }) => medicationId === medication.id,
    ).length;
    return [...nameCells, EMPTY_CELL, takenCount, EMPTY_CELL, EMPTY_CELL, EMPTY_CELL];
  }
  const { taken = 0, skipped = 0, missed = 0 } = counts ?? {};
  const dailyTotal = isStopped ? EMPTY_CELL : formatAmount(getDailyTotal(regimen), medication.unit);
  return [
    ...nameCells,
    dailyTotal,
    taken,
    skipped,
    missed,
    formatAdherence({ taken, skipped, missed }),
  ];
}

function renderShortList(title: string, items: string[], maxCount: number): Html {
  const omittedCount = items.length - maxCount;
  return html`<section>
    <h2>${title}</h2>
    ${items.slice(0, maxCount).map((item) => html`<p>${item}</p>`)}
    ${items.length === 0 && html`<p class="muted">None.</p>`}
    ${omittedCount > 0 && html`<p class="muted">${omittedCount} more on the following pages.</p>`}
  </section>`;
}

function renderSleepSummary({ sleepSessions }: ReportData): Html {
  const nights = sleepSessions.filter(({ score }) => score !== null);
  if (nights.length === 0) return html``;
  const averageSec = averageBy(nights, ({ validSec }) => validSec);
  const averages = [
    formatSleepDuration(averageSec),
    `score ${Math.round(averageBy(nights, ({ score }) => score ?? 0))}`,
    `oxygen ${formatRate(averageBy(nights, ({ avgSpo2 }) => avgSpo2))}%`,
    `${formatRate((3600 * averageBy(nights, ({ dipCount }) => dipCount)) / averageSec)} oxygen dips an hour`,
  ];
  const lowestSpo2 = Math.min(...nights.map(({ minSpo2 }) => minSpo2));
  return html`<h2>Sleep <small>${RING_DISCLAIMER}</small></h2>
    <p>
      Average of ${formatCount(nights.length, 'scored night')}: ${averages.join(', ')}. Lowest
      oxygen: ${lowestSpo2}%.
    </p>`;
}

export function renderSummaryPage(data: ReportData): Html {
  const { displayName, timeZone, createdAt, summary, medications, memos } = data;
  const sideEffects = summary.sideEffects.map(
    ({ label, count, maxSeverity }) =>
      `${label}: ${formatCount(count, 'time')}, at worst ${getSeverityLabel(maxSeverity).toLowerCase()}`,
  );
  const questions = memos
    .filter(({ tag }) => tag === 'question_for_doctor')
    .map(({ title }) => title)
    .reverse();
  return html`<h1>Seizure diary: ${displayName}</h1>
    <p>
      ${joinDetails([formatDateRange(summary.range), formatCount(countDays(summary.range), 'day'), formatTimeZone(timeZone)])}
    </p>
    ${renderFigures(data)} ${renderCoverageNote(data)}
    ${renderTable('Seizures by type', ['Type', 'Count', 'Per 28 days', 'Period before', 'Change', 'Last', 'Median', 'Longest'], summary.seizures.types.map(toTypeCells), 'No seizures were logged in this period or the one before.')}
    <h2>Seizures per week <small>with the 4-week average as a line</small></h2>
    ${renderWeeklyChart(summary)}
    <p class="muted">
      ${summary.changeMarkers.map(({ number, text }) => html`<b>(${number})</b> ${text} `)}
    </p>
    ${renderTable(
      'Medications',
      [
        'Name',
        'At the end of the period',
        'Daily total',
        'Taken',
        'Skipped',
        'Missed',
        'Adherence',
      ],
      medications.map((medication) => toMedicationCells(medication, data)),
      'None were entered for this period.',
    )}
    <div class="columns">
      ${renderShortList('Leading side effects', sideEffects, MAX_SIDE_EFFECT_COUNT)}
      ${renderShortList('Questions for the doctor', questions, MAX_QUESTION_COUNT)}
    </div>
    ${renderSleepSummary(data)}
    <p class="disclaimer muted">
      Self-reported; created ${formatDate(toLocalDate(createdAt, timeZone))}. A cluster counts as
      all its seizures. "Missed" means not marked within an hour. ${WELLNESS_DISCLAIMER}
    </p>`;
}
