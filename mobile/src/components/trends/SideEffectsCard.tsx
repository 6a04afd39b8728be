import { formatCount } from '@evenkeel/domain/format';
import type { PeriodSummary } from '@evenkeel/domain/periodSummary';
import { getSeverityLabel } from '@evenkeel/domain/severity';
import { useState, type ReactElement } from 'react';
import { BarList } from '../charts/BarList';
import { WeeklyCountChart } from '../charts/WeeklyCountChart';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Field } from '../forms/Field';
import { Select } from '../forms/Select';

interface SideEffectsCardProps {
  summary: PeriodSummary;
}

export function SideEffectsCard({
  summary: { weeks, sideEffects },
}: SideEffectsCardProps): ReactElement {
  const [selectedLabel, setSelectedLabel] = useState('');
  const selectedEffect = sideEffects.find(({ label }) => label === selectedLabel) ?? sideEffects[0];
  if (!selectedEffect) {
    return (
      <Card title="Side effects">
        <Caption>None were logged in this period.</Caption>
      </Card>
    );
  }

  const { label, count, weeklyCounts, maxSeverity } = selectedEffect;
  return (
    <Card title="Side effects">
      <BarList items={sideEffects} color="brand" />
      <Field label="Over time">
        <Select
          label="Side effect"
          options={sideEffects.map((effect) => ({ value: effect.label, label: effect.label }))}
          value={label}
          onChange={setSelectedLabel}
        />
      </Field>
      <WeeklyCountChart
        label={`Chart of ${label} per week`}
        weeks={weeks}
        counts={weeklyCounts}
        color="brand"
        height={130}
      />
      <Caption>
        Logged {formatCount(count, 'time')}, in {weeklyCounts.filter(Boolean).length} of{' '}
        {formatCount(weeks.length, 'week')}. At its worst it was{' '}
        {getSeverityLabel(maxSeverity).toLowerCase()}.
      </Caption>
    </Card>
  );
}
