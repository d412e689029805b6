import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/mobile/components/Button';
import { strings } from '@/mobile/constants/strings';

/** Modify and Cancel come last on a long screen, so the header has a way straight to them. */
export function useJumpToManage(isOffered: boolean) {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    const jump = () => scrollRef.current?.scrollToEnd();
    navigation.setOptions({
      headerRight: () =>
        isOffered && <Button variant="text" label={strings.trips.sections.manage} onPress={jump} />,
    });
  }, [navigation, isOffered]);
  return scrollRef;
}
