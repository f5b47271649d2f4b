import { StyleSheet, Text, View } from 'react-native';
import type { ReactNode } from 'react';
import { useAccent } from '../context/appStore';
import { LARGE_TEXT_SCALE, layout, type } from '../styles/shared';
import { COLORS } from '../styles/theme';

type LeadCardProps = {
  label: string;
  figure?: string;
  note?: string;
  children?: ReactNode;
};

const styles = StyleSheet.create({
  card: { ...layout.card, gap: 8 },
  white: { color: COLORS.onAccent },
});

export default function LeadCard({
  label,
  figure = '–',
  note,
  children,
}: LeadCardProps): ReactNode {
  const backgroundColor = useAccent();
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Text style={[type.value, styles.white]}>{label}</Text>
      <Text
        maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        style={[type.figure, styles.white]}
      >
        {figure}
      </Text>
      {note ? <Text style={type.onAccent}>{note}</Text> : null}
      {children}
    </View>
  );
}
