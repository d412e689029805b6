import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { Portal } from 'react-native-paper';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet. It steps aside while another screen, such as sign-in, covers its own. */
export function Sheet({ visible, ...props }: SheetProps) {
  const navigation = use(NavigationContext);
  const focused = useIsFocused();
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetFrame {...props} visible={visible && focused} />
      </NavigationContext>
    </Portal>
  );
}
