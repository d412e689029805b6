import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { strings } from '@/mobile/constants/strings';
import { askToConfirm } from '@/mobile/store/question';

/** Asks before leaving a screen with unsaved text. Call the result after a save to leave freely. */
export function useDiscardGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const { title, message, confirm, keep } = strings.common.discard;
    const leave =
      saved.current ||
      (await askToConfirm({
        title,
        message,
        confirmLabel: confirm,
        cancelLabel: keep,
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    saved.current = true;
  }, []);
}
