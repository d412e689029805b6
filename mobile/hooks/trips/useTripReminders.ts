import { useEffect } from 'react';
import { DAY } from '@/domain/time';
import { remindersFor } from '@/domain/trips/reminders';
import { useUser } from '@/mobile/hooks/account/useUser';
import { usePhone } from '@/mobile/hooks/usePhone';
import { serverNow } from '@/mobile/services/clock';
import { onSignOut } from '@/mobile/store/account';
import { useSavedTripsStore } from '@/mobile/store/savedTrips';
import { wordReminder } from '@/mobile/utils/reminderWords';
import { useSavedBookings } from './useSavedBookings';

export function useTripReminders() {
  const { reminders } = usePhone();
  const bookings = useSavedBookings();
  const { data: user, refetch } = useUser();
  const isWanted = user?.preferences.reminders;
  const unknownAtSync = useSavedTripsStore(({ syncedAt }) => !user && syncedAt);
  // A phone holds only so many, so the set is topped up each day that the app is opened.
  const syncDay = useSavedTripsStore(({ syncedAt }) => syncedAt && Math.floor(syncedAt / DAY));

  useEffect(() => onSignOut(() => void reminders.replaceAll([])), [reminders]);

  // After a start with no signal, the first sync is the sign that the preference can be read.
  useEffect(() => {
    if (unknownAtSync) void refetch({ cancelRefetch: false });
  }, [unknownAtSync, refetch]);

  useEffect(() => {
    // Until the trips and the preference are both known, those already scheduled stand.
    if (isWanted === undefined || !syncDay) return;
    void reminders
      .replaceAll(isWanted ? remindersFor(bookings, serverNow()).map(wordReminder) : [])
      .catch(() => false)
      .then((isAllowed) => useSavedTripsStore.setState({ remindersOn: isWanted && isAllowed }));
  }, [reminders, bookings, isWanted, syncDay]);
}
