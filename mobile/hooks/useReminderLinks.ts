import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { usePhone } from './usePhone';

/** Opens the screen of a tapped reminder. One that started the app waits for the navigator. */
export function useReminderLinks() {
  const { reminders } = usePhone();
  const root = use(NavigationContainerRefContext);
  const linkTo = useLinkTo();
  const [ready, setReady] = useState(false);

  useEffect(() => root?.addListener('ready', () => setReady(true)), [root]);
  useEffect(() => (ready ? reminders.onOpen(linkTo) : undefined), [ready, reminders, linkTo]);
}
