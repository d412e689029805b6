import * as Notifications from 'expo-notifications';
import { strings } from '@/mobile/constants/strings';
import type { PhoneServices, Reminder } from './types';

const CHANNEL = 'reminders';
// iOS keeps at most 64 scheduled notifications for an app.
const MAX_SCHEDULED = 60;

async function isAllowed() {
  // Android asks the traveler only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: strings.common.remindersChannel,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

async function schedule(all: Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (!all.length) return true;
  if (!(await isAllowed())) return false;

  const soonest = [...all].sort((a, b) => a.at - b.at).slice(0, MAX_SCHEDULED);
  await Promise.all(
    soonest.map(({ id, at, title, body, link }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { link } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      }),
    ),
  );
  return true;
}

let lastReplacement = Promise.resolve(true);

export const reminders: PhoneServices['reminders'] = {
  replaceAll(all) {
    // In turn, or a sign-out could be overtaken by a set still waiting for permission.
    const next = () => schedule(all);
    lastReplacement = lastReplacement.then(next, next);
    return lastReplacement;
  },
  onOpen(listener) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const open = (response: Notifications.NotificationResponse | null) => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(link);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
