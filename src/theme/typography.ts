import { Platform, type TextStyle } from 'react-native';

const serif = {
  fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }),
  fontWeight: '700',
} as const;

export const typography = {
  wordmark: { ...serif, fontSize: 36, lineHeight: 44 },
  display: { ...serif, fontSize: 26, lineHeight: 33, letterSpacing: -0.4 },
  title: { ...serif, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  countdown: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
  amount: { fontSize: 24, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  paragraph: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  paragraphStrong: { fontSize: 15, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  footnoteStrong: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  micro: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits the font scale of text that shares a fixed width, such as tab labels and code cells. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
