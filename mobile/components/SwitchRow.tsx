import { Switch } from 'react-native-paper';
import { IconRow, type IconRowProps } from './IconRow';

type Props = Pick<IconRowProps, 'title' | 'detail' | 'icon' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  return (
    <IconRow
      {...row}
      trailing={
        <Switch aria-label={row.title} value={value} onValueChange={onChange} disabled={disabled} />
      }
    />
  );
}
