import * as z from 'zod';

export const SEVERITIES = [1, 2, 3, 4, 5];
const SEVERITY_LABELS = ['Very mild', 'Mild', 'Moderate', 'Severe', 'Very severe'];

export const severitySchema = z.int('Choose a severity from 1 to 5.').min(1).max(5);

export function getSeverityLabel(severity: number): string {
  const label = SEVERITY_LABELS[severity - 1];
  if (!label) throw new RangeError(`Invalid severity: expected 1 to 5, received ${severity}`);
  return label;
}
