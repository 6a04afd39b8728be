import type { Option } from '../common/SegmentedControl';

export function toOptions<Value extends string>(
  labelsByValue: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labelsByValue) as Value[]).map((value) => ({
    value,
    label: labelsByValue[value],
  }));
}
