import { StyleSheet } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = ButtonProps & {
  total?: string;
  totalLabel?: string;
  totalNote?: string;
  error?: unknown;
};

/** A screen's main action beside its total, for the `footer` of a screen or sheet. */
export function ActionBar({
  total,
  totalLabel = strings.common.total,
  totalNote,
  error,
  ...button
}: Props) {
  return (
    <>
      <ErrorNotice error={error} />
      <Row gap={space.screen}>
        {total ? (
          <Column gap={0} aria-live="polite" style={styles.total}>
            <Text variant="label">{totalLabel}</Text>
            <Text variant="figureLarge" testID="total" maxFontSizeMultiplier={1.3}>
              {total}
            </Text>
            {totalNote ? (
              <Text variant="small" tone="second">
                {totalNote}
              </Text>
            ) : null}
          </Column>
        ) : null}
        <Button grow {...button} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ total: { minWidth: '35%', maxWidth: '60%' } });
