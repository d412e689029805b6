import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { Offer } from '@/domain/booking/offer';
import {
  passportExpiresSoon,
  passportNeededUntil,
  travelerProblems,
  type TravelerSlot,
} from '@/domain/booking/slots';
import { fitsSlot, type ReviewEntry } from '@/domain/checkout/prefill';
import { BLANK_ENTRY, differsFrom, entryFrom, profileFor } from '@/domain/checkout/travelerEntry';
import type { TravelerProfile } from '@/domain/travelers';
import { useTravelers } from '@/mobile/hooks/travelers/useTravelers';
import { serverNow } from '@/mobile/services/clock';

/** One traveler's part of the Review form. */
export function useTravelerSlot(offer: Offer, slot: TravelerSlot, index: number) {
  const name = `travelers.${index}` as const;
  const { getValues, setValue, clearErrors } = useFormContext<ReviewEntry>();
  const entry = useWatch<ReviewEntry, typeof name>({ name });
  const { errors } = useFormState<ReviewEntry>({ name });
  const profiles = useTravelers().data ?? [];
  const now = serverNow();

  const withPassport = passportNeededUntil(offer) !== null;
  const profile = profileFor(entry, profiles);
  const isAsSaved = profile !== undefined && !differsFrom(entry, profile, withPassport);
  const isReady =
    isAsSaved &&
    !errors.travelers?.[index] &&
    !Object.keys(travelerProblems(offer, slot, profile, now)).length;

  // Saved companions fold away to keep a family's Review short. Once open, a form stays open.
  const [isOpen, setOpen] = useState(index === 0);
  if (!isOpen && !isReady) setOpen(true);

  function choose(chosen: TravelerProfile | undefined) {
    const travelers = getValues('travelers').map((each) => ({ ...each }));
    const elsewhere = chosen
      ? travelers.findIndex((each) => profileFor(each, profiles) === chosen)
      : -1;
    // Picking someone who is already on the booking swaps the two.
    if (elsewhere >= 0) setValue(`travelers.${elsewhere}`, travelers[index] ?? BLANK_ENTRY);
    setValue(
      name,
      travelers[elsewhere] ?? (chosen ? entryFrom(chosen, withPassport) : BLANK_ENTRY),
    );
    clearErrors(elsewhere >= 0 ? [name, `travelers.${elsewhere}`] : name);
  }

  return {
    entry,
    profile,
    candidates: profiles.filter((each) => fitsSlot(offer, slot, each, now)),
    withPassport,
    isPassportShort: passportExpiresSoon(offer, entry.passportExpiry ?? ''),
    isAsSaved,
    isOpen: isOpen || !isReady,
    open: () => setOpen(true),
    choose,
    setSave: (save: boolean) => setValue(`${name}.save`, save),
  };
}
