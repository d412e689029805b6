import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Parsed> = TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

/** A text field bound to react-hook-form, which also focuses it when it is the first in error. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Props<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
