import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { QuestionDialog } from '@/mobile/components/QuestionDialog';
import { useResumePayment } from '@/mobile/hooks/checkout/useResumePayment';
import { useReminderLinks } from '@/mobile/hooks/useReminderLinks';
import { useTripUpkeep } from '@/mobile/hooks/trips/useTripUpkeep';

/** Lifts every screen, sheet and dialog above the keyboard, so that none has to by itself. */
export function NavigatorLayout({ children }: { children: ReactNode }) {
  useTripUpkeep();
  useResumePayment();
  useReminderLinks();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <Portal.Host>{children}</Portal.Host>
        <QuestionDialog />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
