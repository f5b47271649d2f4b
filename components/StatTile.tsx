import { StyleSheet, Text, View } from 'react-native';
import type { ReactNode } from 'react';
import { layout, type } from '../styles/shared';
import { COLORS, FONTS } from '../styles/theme';

type StatTileProps = { label: string; value: string; note?: string };

const styles = StyleSheet.create({
  tile: {
    ...layout.half,
    backgroundColor: COLORS.page,
    borderRadius: 12,
    flexBasis: '40%',
    gap: 4,
    padding: 12,
  },
  label: { color: COLORS.secondary, fontFamily: FONTS.bold, fontSize: 13 },
  value: { ...type.value, fontVariant: ['tabular-nums'] },
});

export default function StatTile({
  label,
  value,
  note,
}: StatTileProps): ReactNode {
  return (
    <View accessible style={styles.tile}>
      <Text style={styles.label}>{label}</Text>
      <Text style={styles.value}>{value}</Text>
      {note ? <Text style={type.note}>{note}</Text> : null}
    </View>
  );
}
