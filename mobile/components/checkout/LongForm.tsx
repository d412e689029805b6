import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Screen } from '@/mobile/components/Screen';
import { RevealContext } from '@/mobile/components/travelers/RevealOnError';
import { space } from '@/mobile/constants/scales';

// Leaves the control's label in sight above it.
const HEADROOM = 96;

/** A screen whose form can scroll to any control that is in error. */
export function LongForm({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((part: View) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM) }),
    );
  }, []);

  return (
    <Screen scrollRef={scroller} footer={footer}>
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
