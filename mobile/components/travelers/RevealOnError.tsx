import { createContext, use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

/** Given by a long form: scrolls a part of it into sight. */
export const RevealContext = createContext<((part: View) => void) | null>(null);

type Props = { ref: Ref<{ focus: () => void }>; children: ReactNode };

/** Lets a form show its first error on a control that, unlike a text field, takes no focus. */
export function RevealOnError({ ref, children }: Props) {
  const reveal = use(RevealContext);
  const part = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => part.current && reveal?.(part.current) }), [
    reveal,
  ]);
  return (
    <View ref={part} collapsable={false}>
      {children}
    </View>
  );
}
