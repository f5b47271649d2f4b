import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

const styles = StyleSheet.create({ gap: { height: 8 } });

export default function RowGap(): ReactNode {
  return <View style={styles.gap} />;
}
