import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, card: 14, screen: 16, lg: 24 } as const;
export const radius = { tag: 6, input: 10, card: 12, group: 16, pill: 999 } as const;
export const TOUCH_TARGET = 44;

export const MONO_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const typeScale = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  figureLarge: { fontFamily: MONO_FONT, fontSize: 22, lineHeight: 28, fontWeight: '800' },
  figure: { fontFamily: MONO_FONT, fontSize: 17, lineHeight: 22, fontWeight: '700' },
  figureBody: { fontFamily: MONO_FONT, fontSize: 15, lineHeight: 21, fontWeight: '700' },
  figureSmall: { fontFamily: MONO_FONT, fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
