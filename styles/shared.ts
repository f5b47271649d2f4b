import { StyleSheet } from 'react-native';
import { COLORS, FONTS, GUTTER } from './theme';

export const type = StyleSheet.create({
  header: { fontFamily: FONTS.bold, fontSize: 28, color: COLORS.text },
  figure: { fontFamily: FONTS.bold, fontSize: 32, color: COLORS.text },
  /** Digits of one width, so that a ticking figure stands still. */
  ticking: { fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONTS.semibold, fontSize: 18, color: COLORS.text },
  value: { fontFamily: FONTS.semibold, fontSize: 16, color: COLORS.text },
  name: { fontFamily: FONTS.medium, fontSize: 16, color: COLORS.text },
  body: { fontFamily: FONTS.regular, fontSize: 16, color: COLORS.secondary },
  label: { fontFamily: FONTS.semibold, fontSize: 14, color: COLORS.secondary },
  note: { fontFamily: FONTS.regular, fontSize: 14, color: COLORS.muted },
  error: { fontFamily: FONTS.medium, fontSize: 14, color: COLORS.error },
  onAccent: { fontFamily: FONTS.medium, fontSize: 14, color: COLORS.onAccent },
});

export const layout = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  stack: { gap: GUTTER },
  tightStack: { gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
  card: {
    backgroundColor: COLORS.card,
    borderRadius: 16,
    padding: GUTTER,
    gap: 12,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  /** Two ends of a line, which become two lines when the text is long. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  middle: { alignItems: 'center', justifyContent: 'center' },
  centered: { textAlign: 'center' },
  input: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.divider,
    borderRadius: 12,
    borderWidth: 1,
    minHeight: 50,
    paddingHorizontal: 12,
  },
  invalid: { borderColor: COLORS.error },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
