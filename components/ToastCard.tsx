import { StyleSheet, Text, View } from 'react-native';
import Toast from 'react-native-toast-message';
import type { ReactNode } from 'react';
import { appStore, useApp } from '../context/appStore';
import { useWords } from '../context/useWords';
import { layout, type } from '../styles/shared';
import { COLORS, GUTTER } from '../styles/theme';
import Button from './Button';

type ToastCardProps = { text?: string; kind: string };

const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    alignSelf: 'stretch',
    backgroundColor: COLORS.text,
    borderRadius: 12,
    marginHorizontal: GUTTER,
    minHeight: 52,
    padding: 12,
  },
});

export default function ToastCard({ text, kind }: ToastCardProps): ReactNode {
  const { cta } = useWords();
  const canUndo = useApp(state => kind === 'undo' && state.undoable !== null);
  const undo = (): void => {
    appStore.getState().undo();
    Toast.hide();
  };
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        kind === 'error' && { backgroundColor: COLORS.error },
      ]}
    >
      <Text numberOfLines={4} style={[type.onAccent, layout.grow]}>
        {text}
      </Text>
      {canUndo && <Button look="light" label={cta('undo')} onPress={undo} />}
    </View>
  );
}
