import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Scheme } from '@/mobile/constants/palettes';
import { keptOnPhone } from './storage';

export type ThemeChoice = Scheme | 'system';

type Preferences = { theme: ThemeChoice };

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system' }), {
    ...keptOnPhone<Preferences>('preferences', 1),
    skipHydration: true,
  }),
);

export const chooseTheme = (theme: ThemeChoice) => void usePreferences.setState({ theme });
