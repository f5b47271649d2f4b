import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { ReactNode } from 'react';
import { layout } from '../../styles/shared';
import Button from '../Button';
import Field from './Field';
import type { FieldProps } from './Field';

type SelectFieldProps<Value> = FieldProps & {
  value: Value;
  options: readonly Value[];
  nameOf?: (option: Value) => string;
  onChange: (option: Value) => void;
};

export default function SelectField<Value extends string>({
  label,
  isHalf,
  value,
  options,
  nameOf = String,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  // On iOS the picker is a tall wheel, so it opens on demand.
  const hasWheel = Platform.OS === 'ios';
  const [isOpen, setIsOpen] = useState(!hasWheel);
  return (
    <Field label={label} isHalf={isHalf}>
      {hasWheel && (
        <Button
          look="light"
          label={nameOf(value)}
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
      {isOpen && (
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={next => onChange(next)}
          style={layout.input}
        >
          {options.map(option => (
            <Picker.Item key={option} value={option} label={nameOf(option)} />
          ))}
        </Picker>
      )}
    </Field>
  );
}
