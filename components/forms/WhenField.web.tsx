import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import { layout } from '../../styles/shared';
import Field from './Field';
import type { WhenFieldProps } from './WhenField';

const inputStyle = {
  ...StyleSheet.flatten(layout.input),
  borderStyle: 'solid',
  boxSizing: 'border-box',
  padding: '0 8px',
  width: '100%',
} as const;

export default function WhenField({
  label,
  error,
  mode,
  value,
  onChange,
}: WhenFieldProps): ReactNode {
  return (
    <Field label={label} error={error} isHalf>
      <input
        aria-label={label}
        type={mode}
        value={value}
        onChange={event => onChange(event.target.value)}
        style={inputStyle}
      />
    </Field>
  );
}
