import { z } from 'zod';

import { plainDigits } from './digits';
import { dateField, optionalLine, orNull } from './fields';

export const GENDERS = ['female', 'male', 'other'] as const;

const namePart = optionalLine(50).regex(/^\D*$/, 'A name cannot have digits in it');

export const travelerSchema = z.object({
  firstName: namePart.min(1, 'Enter a name'),
  /** Empty for a traveler who has one name. */
  lastName: namePart,
  dob: z.string().min(1, 'Enter the date of birth').pipe(dateField),
  gender: z.enum(GENDERS, 'Choose one'),
  nationality: z.string().regex(/^[A-Z]{2}$/, 'Choose a nationality'),
  passportNo: orNull(
    z
      .string()
      .overwrite((typed) => plainDigits(typed).replace(/[\s-]/g, '').toUpperCase())
      .regex(/^[A-Z0-9]{5,12}$/, 'A passport number has 5 to 12 letters and digits'),
  ),
  passportExpiry: orNull(dateField),
});
export type Traveler = z.output<typeof travelerSchema>;

export interface TravelerProfile extends Traveler {
  id: string;
  userId: string;
}
