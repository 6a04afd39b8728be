import { formatDoseTitle } from '@evenkeel/domain/doseEvents';
import { EFFECT_KIND_LABELS } from '@evenkeel/domain/effects';
import {
  capitalizeText,
  formatDate,
  formatDuration,
  formatMinutesSeconds,
  formatMonthDay,
  formatTime,
  joinDetails,
} from '@evenkeel/domain/format';
import { html, type Html } from '@evenkeel/domain/html';
import { MEMO_TAG_LABELS } from '@evenkeel/domain/memos';
import { formatSeizureTitle } from '@evenkeel/domain/seizures';
import { getSeverityLabel } from '@evenkeel/domain/severity';
import { compareTimestamps, toLocalDate, type Timestamp } from '@evenkeel/domain/time';
import type { ReportData } from './reportData';
import { renderTable } from './reportTable';

type EventRow = [time: Timestamp, ...cells: string[]];

interface EventTable {
  title: string;
  headings: string[];
  rows: EventRow[];
}

function buildEventTables({
  seizures,
  asNeededDoses,
  effectEntries,
  untakenDoses,
  memos,
}: ReportData): EventTable[] {
  return [
    {
      title: 'Seizures',
      headings: ['Type', 'Duration', 'Severity', 'Triggers and notes'],
      rows: seizures.map((seizure) => [
        seizure.startedAt,
        formatSeizureTitle(seizure),
        seizure.durationSec === null ? 'Unknown' : formatDuration(seizure.durationSec),
        getSeverityLabel(seizure.severity),
        joinDetails([
          seizure.fromSleep && 'From sleep',
          seizure.triggers.join(', '),
          seizure.notes,
        ]),
      ]),
    },
    {
      title: 'Rescue and as-needed doses',
      headings: ['Medication', 'Logged with a seizure'],
      rows: asNeededDoses.map((dose) => [
        dose.scheduledAt,
        formatDoseTitle(dose),
        dose.seizureId ? 'Yes' : 'No',
      ]),
    },
    {
      title: 'Symptoms and side effects',
      headings: ['Name', 'Kind', 'Severity', 'Links and notes'],
      rows: effectEntries.map((entry) => [
        entry.at,
        entry.label,
        EFFECT_KIND_LABELS[entry.kind],
        getSeverityLabel(entry.severity),
        joinDetails([entry.medicationName, entry.seizureId && 'With seizure', entry.notes]),
      ]),
    },
    {
      title: 'Skipped and missed doses',
      headings: ['Medication', 'Status'],
      rows: untakenDoses.map((dose) => [
        dose.scheduledAt,
        formatDoseTitle(dose),
        capitalizeText(dose.status),
      ]),
    },
    {
      title: 'Voice memos',
      headings: ['Tag', 'Length', 'Title'],
      rows: memos.map((memo) => [
        memo.createdAt,
        MEMO_TAG_LABELS[memo.tag],
        formatMinutesSeconds(memo.durationSec),
        memo.title,
      ]),
    },
  ];
}

/** The chart's values as text, for a viewer or a fax that loses the picture. */
function renderWeeklyCounts({ summary: { weeks, seizures } }: ReportData): Html {
  const counts = weeks.map(({ startDate }, index) =>
    `${formatMonthDay(startDate)}: ${seizures.weeklyCounts[index]}`.replaceAll(' ', '\u00a0'),
  );
  return html`<h2>Seizures per week <small>by the week's first day</small></h2>
    <p>${joinDetails(counts)}</p>`;
}

export function renderEventPages(data: ReportData): Html {
  const { timeZone } = data;
  const tables = buildEventTables(data).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) return html``;

  const toCells = ([time, ...cells]: EventRow): string[] => [
    `${formatDate(toLocalDate(time, timeZone))}, ${formatTime(time, timeZone)}`,
    ...cells,
  ];
  return html`<div class="events">
    <h1>Events: ${data.displayName}</h1>
    ${tables.map(({ title, headings, rows }) => renderTable(title, ['When', ...headings], rows.sort((first, second) => compareTimestamps(first[0], second[0])).map(toCells)))}
    ${renderWeeklyCounts(data)}
  </div>`;
}
