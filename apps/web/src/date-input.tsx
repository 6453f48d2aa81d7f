import type { DateInputProps } from '@fsc/screens/device/date-input';
import type { ReactNode } from 'react';

const insideFrame = {
  border: 0,
  borderRadius: 'inherit',
  background: 'none',
  fontFamily: 'system-ui',
};

export function DateInput({ mode, value, label, onChange, style }: DateInputProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...insideFrame, ...style }}
    />
  );
}
