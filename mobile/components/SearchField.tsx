import { strings } from '@/mobile/constants/strings';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type Props = InputBoxProps & { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, ...input }: Props) {
  const clear = (
    <IconButton
      icon="close-circle"
      tone="quiet"
      label={strings.common.clear}
      onPress={() => input.onChangeText('')}
    />
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={100}
      trailing={input.value ? clear : null}
      {...input}
    />
  );
}
