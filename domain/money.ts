import { groupDigits, plainDigits } from './digits';

export const PAISE_PER_RUPEE = 100;

const CURRENCY_BEFORE = /^(₹|rs\.?|inr|rupees?|रु\.?)\s*/;
const CURRENCY_AFTER = /(\s*(\/[-=]?|₹|rs\.?|inr|rupees?|only|रुपये))+$/;
const AMOUNT = /^(\d*|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d+))?\s*(\D*)$/;
const UNIT_ZEROS: [RegExp, number][] = [
  [/^$/, 0],
  [/^(k|thousands?|haza+r|हज़?ार)$/, 3],
  [/^(l|la(kh|c)s?|लाख)$/, 5],
  [/^(cr|crores?|करोड़?)$/, 7],
];

/** Paise for an amount as people write it ("50k", "Rs. 50,000/-", "1.5 lakh"); null if unclear. */
export function parseRupees(typed: string): number | null {
  const text = plainDigits(typed)
    .toLowerCase()
    .replace(CURRENCY_BEFORE, '')
    .replace(CURRENCY_AFTER, '');
  const [, whole = '', fraction = '', unit = ''] = AMOUNT.exec(text) ?? [];
  const zeros = UNIT_ZEROS.find(([pattern]) => pattern.test(unit))?.[1];
  // "50.000" could be fifty or fifty thousand, so anything finer than a paisa is refused.
  if (!(whole + fraction) || zeros === undefined || fraction.length > zeros + 2) return null;
  const paise = Number(whole.replace(/\D/g, '') + fraction.padEnd(zeros + 2, '0'));
  return Number.isSafeInteger(paise) ? paise : null;
}

/** "₹1,50,000", with paise only when there are some. */
export function formatRupees(paise: number): string {
  const size = Math.abs(paise);
  const rupees = groupDigits(Math.floor(size / PAISE_PER_RUPEE));
  const rest = size % PAISE_PER_RUPEE;
  return `${paise < 0 ? '−' : ''}₹${rupees}${rest ? `.${String(rest).padStart(2, '0')}` : ''}`;
}

export function sumOf<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}
