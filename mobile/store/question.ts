import { create } from 'zustand';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

export const useQuestionStore = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

/** Asks in a dialog, and resolves to whether the traveler agreed. */
export function askToConfirm(question: Question) {
  useQuestionStore.getState().question?.answer(false);
  return new Promise<boolean>((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestionStore.setState({ question: null });
      resolve(confirmed);
    };
    useQuestionStore.setState({ question: { ...question, answer } });
  });
}
