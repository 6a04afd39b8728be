import { getCountTicks, getLabelIndexes } from '@evenkeel/domain/chartScales';
import { formatDate, formatMonthDay } from '@evenkeel/domain/format';
import { html, type Html } from '@evenkeel/domain/html';
import type { PeriodSummary } from '@evenkeel/domain/periodSummary';

const PLOT = { left: 34, top: 16, width: 660, height: 92 };
const PLOT_BOTTOM = PLOT.top + PLOT.height;
const MAX_LABEL_COUNT = 9;
const MAX_BAR_WIDTH = 40;
const MAX_WEEKS_WITHOUT_YEAR = 53;

export function renderWeeklyChart({ weeks, seizures, changeMarkers }: PeriodSummary): Html {
  const { weeklyCounts, movingAverages } = seizures;
  const ticks = getCountTicks(Math.max(...weeklyCounts, ...movingAverages));
  const weekWidth = PLOT.width / weeks.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, 0.7 * weekWidth);
  const getX = (weekIndex: number): number => PLOT.left + (weekIndex + 0.5) * weekWidth;
  const getY = (count: number): number => PLOT_BOTTOM - (PLOT.height * count) / Math.max(...ticks);
  const weekLabels = weeks.map(({ startDate }) =>
    (weeks.length > MAX_WEEKS_WITHOUT_YEAR ? formatDate : formatMonthDay)(startDate),
  );

  const gridLines = ticks.map(
    (tick) =>
      html`<path d="M${PLOT.left} ${getY(tick)}h${PLOT.width}" stroke="#dddde4" />
        <text x="${PLOT.left - 6}" y="${getY(tick) + 4}" text-anchor="end">${tick}</text>`,
  );
  const bars = weeklyCounts.map(
    (count, index) =>
      html`<path
        d="M${getX(index)} ${PLOT_BOTTOM}V${getY(count)}"
        stroke="#8f78d8"
        stroke-width="${barWidth}"
      />`,
  );
  const markers = changeMarkers.map(
    ({ weekIndex, number }) =>
      html`<path
          d="M${getX(weekIndex)} ${PLOT.top}V${PLOT_BOTTOM}"
          stroke="#333"
          stroke-dasharray="3 2"
        />
        <text x="${getX(weekIndex)}" y="${PLOT.top - 4}" font-weight="bold">${number}</text>`,
  );
  const labels = getLabelIndexes(weeks.length, MAX_LABEL_COUNT).map(
    (index) => html`<text x="${getX(index)}" y="${PLOT_BOTTOM + 14}">${weekLabels[index]}</text>`,
  );
  const averagePoints = movingAverages
    .map((average, index) => `${getX(index)},${getY(average)}`)
    .join(' ');

  return html`<svg viewBox="0 0 720 128" font-size="11" text-anchor="middle">
    ${gridLines} ${bars} ${markers} ${labels}
    <polyline points="${averagePoints}" fill="none" stroke="#1e2761" stroke-width="2" />
  </svg>`;
}
