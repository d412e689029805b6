import { create } from 'zustand';
import { describeError } from '@/mobile/services/errors';

export type Toast = { message: string; tone: 'good' | 'bad' };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (message: string, tone: Toast['tone'] = 'good') =>
  useToastStore.setState({ toast: { message, tone } });

export const hideToast = () => useToastStore.setState({ toast: null });

export const showError = (error: unknown) => showToast(describeError(error), 'bad');
