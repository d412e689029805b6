import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useBottomInset } from '@/mobile/hooks/useBottomInset';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** False for a sheet that holds its own list: it is then full height, with no padding. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** Draws a sheet over its parent. Screens use `Sheet`, which lifts it above the navigator. */
export function SheetFrame({
  visible,
  title,
  onClose,
  scroll = true,
  footer,
  children,
}: SheetProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  useEffect(() => {
    // A full-height sheet brings its own search field, which keeps the keyboard.
    if (visible && scroll) Keyboard.dismiss();
  }, [visible, scroll]);

  return (
    <Modal
      visible={visible}
      onDismiss={onClose}
      overlayAccessibilityLabel={strings.common.dismiss}
      style={styles.bottom}
      contentContainerStyle={[styles.sheet, !scroll && styles.tall]}
    >
      <View
        role="dialog"
        aria-label={title}
        aria-hidden={!visible}
        style={scroll ? styles.fitted : styles.tall}
      >
        <Row style={styles.header}>
          <Text variant="heading" role="heading" grow>
            {title}
          </Text>
          <IconButton icon="close" tone="second" label={strings.common.close} onPress={onClose} />
        </Row>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.tall}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : <View style={{ height: bottomInset }} />}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => {
  const rounded = { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group };
  return {
    bottom: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.lg },
    sheet: { ...rounded, maxHeight: '100%', backgroundColor: palette.screen },
    fitted: { flexShrink: 1 },
    tall: { flex: 1 },
    header: {
      ...rounded,
      paddingVertical: 6,
      paddingLeft: space.screen,
      paddingRight: 6,
      borderBottomWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    content: { gap: space.md, padding: space.screen },
  };
});
