import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & InputBoxProps;

export function TextField({ label, error, hint, optional, grow, ...input }: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint} optional={optional} grow={grow}>
      <InputBox aria-label={label} invalid={!!error} {...input} />
    </Field>
  );
}
