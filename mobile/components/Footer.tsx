import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { useBottomInset } from '@/mobile/hooks/useBottomInset';
import { themedStyles } from '@/mobile/hooks/useTheme';

/** Keeps its content at the bottom of a screen or sheet, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() + space.md }]}>{children}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.screen,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
