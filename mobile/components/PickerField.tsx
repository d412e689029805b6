import { StyleSheet } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = FieldProps & {
  value?: string;
  detail?: string;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
};

/** Looks like an input, and opens a sheet or a screen to choose from. */
export function PickerField({
  value,
  detail,
  placeholder = '',
  icon,
  disabled,
  onPress,
  ...field
}: Props) {
  const shared = useInputStyles();
  const shown = value || placeholder;
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={[shared.box, !!field.error && shared.invalid]}
      >
        {icon && <Icon name={icon} size={18} />}
        <Column gap={0} grow style={styles.text}>
          <Text variant={value ? 'strong' : 'body'} tone={value && !disabled ? 'text' : 'quiet'}>
            {shown}
          </Text>
          {detail ? (
            <Text variant="small" tone="second">
              {detail}
            </Text>
          ) : null}
        </Column>
        {!icon && <Icon name="chevron-down" tone="quiet" size={16} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: space.sm } });
