import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onSignOut, useAccount } from '@/mobile/store/account';
import { keepTripsInStep, syncTrips } from '@/mobile/store/tripSync';
import { usePhone } from '../usePhone';
import { useTripReminders } from './useTripReminders';

const syncIf = (isBack: boolean) => isBack && void syncTrips();

/** Mounted once at the root: keeps the saved trips and their reminders in step with the account. */
export function useTripUpkeep() {
  const account = useAccount();
  const { eraseSharedFiles } = usePhone();

  useEffect(() => (account ? keepTripsInStep(account.id) : undefined), [account]);
  useEffect(() => onlineManager.subscribe(syncIf), []);
  useEffect(() => focusManager.subscribe(syncIf), []);
  useEffect(() => onSignOut(eraseSharedFiles), [eraseSharedFiles]);
  useTripReminders();
}
