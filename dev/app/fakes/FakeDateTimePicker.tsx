import type { PlatformAdapters } from '@evenkeel/mobile/platform/adapters';

export const FakeDateTimePicker: PlatformAdapters['DateTimePicker'] = ({
  mode,
  value,
  onChange,
}) => (
  <input
    autoFocus
    type={mode}
    aria-label={`${mode} picker`}
    defaultValue={value}
    onChange={({ target }) => {
      // A year passes through 0002, 0020 and 0202 while it is typed.
      if (/^(20\d\d-|\d\d:)/.test(target.value)) onChange(target.value);
    }}
    style={{ font: '16px sans-serif', padding: 12, borderRadius: 12, border: '1px solid gray' }}
  />
);
