import { Icon } from './Icon';
import { IconRow, type IconRowProps } from './IconRow';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

type Props = Pick<IconRowProps, 'title' | 'detail' | 'trailing' | 'disabled' | 'aria-label'> & {
  kind?: keyof typeof MARKS;
  selected: boolean;
  onPress: () => void;
};

export function ChoiceRow({ kind = 'radio', selected, trailing = null, ...props }: Props) {
  const mark = (
    <Icon
      name={MARKS[kind][selected ? 'on' : 'off']}
      tone={selected ? 'action' : 'quiet'}
      size={22}
    />
  );
  return (
    <IconRow {...props} role={kind} aria-checked={selected} leading={mark} trailing={trailing} />
  );
}
