import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/mobile/constants/scales';
import { themedStyles, usePalette } from '@/mobile/hooks/useTheme';
import { hideToast, useToastStore } from '@/mobile/store/toast';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const SHOWN_MS = { good: 3000, bad: 6000 };

/** Shows what `showToast` says. */
const BELOW_HEADER = 62;

export function ToastPill() {
  const styles = useStyles();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.lane, { top: top + BELOW_HEADER }]}>
      <Row role="status" style={[styles.pill, { borderColor: palette[toast.tone] }]}>
        <Icon
          name={toast.tone === 'good' ? 'checkmark-circle' : 'alert-circle'}
          tone={toast.tone}
          size={18}
        />
        <Text variant="smallStrong" style={styles.message}>
          {toast.message}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lane: {
    position: 'absolute',
    left: space.screen,
    right: space.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: space.screen,
    borderRadius: 22,
    borderWidth: 1,
    backgroundColor: palette.card,
  },
  message: { flexShrink: 1 },
}));
