import { create } from 'zustand';

import type { Draft } from '@/domain/checkout/prefill';

import { onSignOut } from './account';

/** What was last typed at Review. It holds birth dates and passports, so it stays in memory. */
export const useReviewDraft = create<{ draft: Draft | null }>(() => ({ draft: null }));

export const keepDraft = (draft: Draft) => useReviewDraft.setState({ draft });

export const forgetDraft = () => useReviewDraft.setState({ draft: null });

onSignOut(forgetDraft);
