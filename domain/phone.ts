import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { plainDigits } from './digits';

/** The number in E.164, read as Indian when no country is typed; null if no such number exists. */
export function toE164(typed: string): string | null {
  const figures = plainDigits(typed).replace(/[\s().\u2010-\u2015-]/g, '');
  const phone = parsePhoneNumberFromString(figures, { defaultCountry: 'IN', extract: false });
  return phone?.isValid() ? phone.number : null;
}

export function isLandline(e164: string): boolean {
  return parsePhoneNumberFromString(e164)?.getType() === 'FIXED_LINE';
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
