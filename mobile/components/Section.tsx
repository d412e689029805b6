import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = { title: string; action?: ButtonProps; children?: ReactNode };

export function Section({ title, action, children }: Props) {
  return (
    <Column gap={action ? 0 : space.sm} style={!action && styles.spaced}>
      <Row>
        <Text variant="label" role="heading" grow>
          {title}
        </Text>
        {action && <Button variant="text" compact {...action} />}
      </Row>
      {children ? <Column gap={space.md}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: space.sm } });
