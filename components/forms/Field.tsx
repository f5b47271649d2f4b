import { Text, View } from 'react-native';
import type { ReactNode } from 'react';
import { layout, type } from '../../styles/shared';

export type FieldProps = { label: string; error?: string; isHalf?: boolean };

export default function Field({
  label,
  error,
  isHalf = false,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[layout.tightStack, isHalf && layout.half]}>
      <Text style={type.label}>{label}</Text>
      {children}
      {error ? (
        <Text role="alert" style={type.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}
