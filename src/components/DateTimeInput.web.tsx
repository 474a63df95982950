import type { CSSProperties } from 'react';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACE, TOUCH } from '../utils/theme/spacing';
import { REGULAR_FONT } from '../utils/theme/typography';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const theme = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: TOUCH,
    padding: `0 ${SPACE.md}px`,
    border: `${theme.borderWidth}px solid ${theme.line}`,
    borderRadius: RADIUS,
    background: 'none',
    color: theme.text,
    colorScheme: theme.isDark ? 'dark' : 'light',
    font: `1rem ${REGULAR_FONT}`,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={style}
    />
  );
}
