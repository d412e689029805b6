import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScrollProps } from '@/mobile/hooks/useScrollProps';
import { Footer } from './Footer';

type Props = {
  /** False for a screen that holds its own list or map; it then has no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ scroll = true, scrollRef, onRefresh, footer, children }: Props) {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <View style={styles.fill}>
      {scroll ? (
        <ScrollView ref={scrollRef} {...scrollProps}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
