import { TextInput, View } from 'react-native';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { layout } from '../../styles/shared';
import Field from './Field';
import type { FieldProps } from './Field';

type TextFieldProps = FieldProps &
  Pick<TextInputProps, 'inputMode' | 'onBlur'> & {
    value: string;
    onChange: (text: string) => void;
    accessory?: ReactNode;
  };

export default function TextField({
  label,
  error,
  isHalf,
  value,
  onChange,
  inputMode,
  onBlur,
  accessory,
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} error={error} isHalf={isHalf}>
      <View style={layout.row}>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          inputMode={inputMode}
          onBlur={onBlur}
          autoCapitalize={inputMode ? 'none' : 'sentences'}
          autoCorrect={!inputMode}
          style={[layout.input, layout.grow, error ? layout.invalid : null]}
        />
        {accessory}
      </View>
    </Field>
  );
}
