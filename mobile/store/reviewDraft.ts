import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Draft } from '@/domain/checkout/prefill';
import { BLANK_ENTRY } from '@/domain/checkout/travelerEntry';

import { onSignOut } from './account';
import { keptUntilSignOut } from './storage';

type DraftState = { draft: Draft | null };

function withoutDocuments({ offer, entry }: Draft): Draft {
  const { dob, passportNo, passportExpiry } = BLANK_ENTRY;
  const travelers = entry.travelers.map((who) => ({ ...who, dob, passportNo, passportExpiry }));
  return { offer, entry: { ...entry, travelers } };
}

/** What was last typed at Review. All but birth dates and passports outlasts a restart. */
export const useReviewDraft = create<DraftState>()(
  persist((): DraftState => ({ draft: null }), {
    ...keptUntilSignOut<DraftState>('reviewDraft', 1),
    partialize: ({ draft }) => ({ draft: draft && withoutDocuments(draft) }),
    skipHydration: true,
  }),
);

export async function restoreDraft() {
  if (!useReviewDraft.getState().draft) await useReviewDraft.persist.rehydrate();
}

export const keepDraft = (draft: Draft) => void useReviewDraft.setState({ draft });

export const forgetDraft = () => void useReviewDraft.setState({ draft: null });

onSignOut(forgetDraft);
