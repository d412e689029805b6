import { createContext } from 'react';
import type { Tone } from '@/mobile/constants/palettes';

export type DayInfo = {
  /** A few characters under the day's number, such as a price. */
  caption?: string;
  /** What a screen reader says in place of the caption. */
  spoken?: string;
  tone?: Tone;
  disabled?: boolean;
};

/** All dates are plain `YYYY-MM-DD` text. */
export type CalendarChoice = {
  selected?: string;
  /** With `selected`, marks the days from one to the other. */
  rangeEnd?: string;
  min?: string;
  max?: string;
  dayInfo?: (date: string) => DayInfo | undefined;
  onSelect: (date: string) => void;
};

export const CalendarContext = createContext<CalendarChoice>({ onSelect: () => {} });
