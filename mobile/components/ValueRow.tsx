import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { Row } from './Layout';
import { Text } from './Text';

type Props = {
  label: string;
  value: ReactNode;
  /** For prices, times and codes. */
  mono?: boolean;
  /** The last line of a breakdown. */
  total?: boolean;
  tone?: Tone;
};

export function ValueRow({ label, value, mono, total, tone }: Props) {
  const variant = total ? 'figure' : mono ? 'figureBody' : 'strong';
  return (
    <Row spread gap={space.md} align="flex-start" style={styles.row}>
      <Text
        variant={total ? 'heading' : 'body'}
        tone={total ? 'text' : 'second'}
        style={mono || total ? styles.wraps : styles.shortLabel}
      >
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          variant={variant}
          tone={tone}
          style={[styles.value, variant === 'strong' && styles.wraps]}
        >
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  wraps: { flex: 1 },
  shortLabel: { maxWidth: '45%' },
  value: { textAlign: 'right', maxWidth: '75%' },
});
