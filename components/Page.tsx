import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReactNode } from 'react';
import { useWords } from '../context/useWords';
import { LARGE_TEXT_SCALE, layout, type } from '../styles/shared';
import { GUTTER } from '../styles/theme';
import IconButton from './IconButton';

type PageProps = {
  title: string;
  children: ReactNode;
  onBack?: () => void;
  actions?: ReactNode;
  /** Stays in reach above the keyboard. */
  footer?: ReactNode;
  /** The children are a list that scrolls by itself. */
  isList?: boolean;
};

const styles = StyleSheet.create({
  header: { ...layout.row, gap: 8, minHeight: 68, paddingHorizontal: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8 },
});

export default function Page({
  title,
  children,
  onBack,
  actions,
  footer,
  isList = false,
}: PageProps): ReactNode {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.page, { paddingTop: top }]}
    >
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <Text
          role="heading"
          maxFontSizeMultiplier={LARGE_TEXT_SCALE}
          style={[type.header, layout.grow]}
        >
          {title}
        </Text>
        {actions}
      </View>
      {isList ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.content, layout.stack]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: Math.max(bottom, GUTTER) }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
