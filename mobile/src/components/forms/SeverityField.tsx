import { getSeverityLabel, SEVERITIES } from '@evenkeel/domain/severity';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../hooks/useValidatedForm';
import { SegmentedField } from './SegmentedField';

const OPTIONS = SEVERITIES.map((severity) => ({
  value: severity,
  label: String(severity),
  accessibilityLabel: `${severity} · ${getSeverityLabel(severity)}`,
}));

export function SeverityField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  return <SegmentedField {...binding} label="Severity" options={OPTIONS} />;
}
