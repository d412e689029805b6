import type { ReactNode } from 'react';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Column, Row } from './Layout';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  optional?: boolean;
  grow?: boolean;
};

/** A label above any control, with its error or hint below. */
export function Field({
  label,
  error,
  hint,
  optional,
  grow,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap={6} grow={grow}>
      <Row>
        <Text variant="label" tone="second" grow>
          {label}
        </Text>
        {optional && <Text variant="label">{strings.common.optional}</Text>}
      </Row>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The outlined box that text, search and picker fields share. */
export const useInputStyles = themedStyles((palette) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.action,
    outlineColor: palette.action,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: palette.bad, outlineColor: palette.bad },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontSize: 15,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
