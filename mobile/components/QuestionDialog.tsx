import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { useQuestionStore } from '@/mobile/store/question';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

/** Shows what `askToConfirm` asks. */
export function QuestionDialog() {
  const styles = useStyles();
  const question = useQuestionStore((state) => state.question);
  if (!question) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = strings.common.cancel,
    danger,
    answer,
  } = question;
  return (
    <Modal
      visible
      onDismiss={() => answer(false)}
      overlayAccessibilityLabel={strings.common.dismiss}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message ? <Text tone="second">{message}</Text> : null}
        <Column gap={space.xs} style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button label={cancelLabel} variant="text" onPress={() => answer(false)} />
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: space.lg,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  content: { gap: space.sm, padding: 20, paddingBottom: space.md },
  actions: { marginTop: space.md },
}));
