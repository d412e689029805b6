import { z } from 'zod';

import { contactSchema } from '../account';
import { MAX_PARTY } from '../excursions/party';
import { idField, line, optionalLine, orNull } from '../fields';
import { MINUTE, shiftTime, type Instant } from '../time';
import { travelerSchema } from '../travelers';
import type { Booking, Pickup } from './booking';
import type { Offer } from './offer';
import { inSlots, slotsOf, travelerProblems } from './slots';

/** What the traveler fills in at Review. */
export const reviewSchema = z.object({
  /** In the order of `slotsOf`. */
  travelers: z.array(travelerSchema.extend({ profileId: orNull(idField) })).max(MAX_PARTY),
  contact: contactSchema,
  /** Null for those who come to the meeting point. */
  pickup: orNull(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('point'), pointId: idField }),
      z.object({ kind: z.literal('hotel'), hotel: line(160, 'Enter your hotel’s name') }),
    ]),
  ),
  /** By question id. */
  answers: z.record(idField, optionalLine(300)).default({}),
  joinsSharedTrip: orNull(idField),
});
export type Review = z.output<typeof reviewSchema>;

function pickupFor(offer: Offer, choice: Review['pickup']): Pickup | null {
  if (offer.mode !== 'package' || !choice) return null;
  if (choice.kind === 'hotel') {
    return offer.hotelPickup ? { kind: 'hotel', name: choice.hotel, at: null } : null;
  }
  const point = offer.pickupPoints.find(({ id }) => id === choice.pointId);
  if (!point) return null;
  const at = shiftTime(offer.start, -point.minutesBefore * MINUTE);
  return { kind: 'point', name: point.name, at };
}

const questionsOf = (offer: Offer) => (offer.mode === 'package' ? offer.questions : []);

export interface ReviewProblem {
  path: (string | number)[];
  message: string;
}

/** What is wrong with a well-formed review, given what is being booked. */
export function reviewProblems(offer: Offer, review: Review, now: Instant): ReviewProblem[] {
  const slots = slotsOf(offer);
  const problems: ReviewProblem[] = review.travelers.flatMap((traveler, index) => {
    const slot = slots[index];
    return Object.entries(slot ? travelerProblems(offer, slot, traveler, now) : {}).map(
      ([field, message]) => ({ path: ['travelers', index, field], message }),
    );
  });
  if (review.travelers.length !== slots.length) {
    problems.push({
      path: ['travelers'],
      message: `This booking is for a party of ${slots.length}`,
    });
  }

  const people = review.travelers.map((who) =>
    [who.firstName, who.lastName, who.dob].join().toLowerCase(),
  );
  const twice = people.findIndex((person, index) => people.indexOf(person) < index);
  if (twice >= 0) {
    const message = 'This traveler is already on the booking';
    problems.push({ path: ['travelers', twice, 'firstName'], message });
  }

  if (review.pickup && !pickupFor(offer, review.pickup)) {
    problems.push({ path: ['pickup'], message: 'That pickup is not offered' });
  }
  for (const { id, required, choices } of questionsOf(offer)) {
    const answer = review.answers[id];
    if (answer ? choices.length > 0 && !choices.includes(answer) : required) {
      problems.push({ path: ['answers', id], message: 'The operator needs an answer to this' });
    }
  }
  return problems;
}

/** The form's schema: the same checks as the server makes, each beside its field. */
export const reviewSchemaFor = (offer: Offer, now: Instant) =>
  reviewSchema.superRefine((review, context) => {
    for (const problem of reviewProblems(offer, review, now)) {
      context.addIssue({ code: 'custom', ...problem });
    }
  });

/** The part of a review that the booking shows. Birth dates and passports stay out of it. */
export function withReview(booking: Booking, review: Review): Booking {
  return {
    ...booking,
    travelerIds: review.travelers.flatMap(({ profileId }) => profileId ?? []),
    travelers: inSlots(booking.details, review.travelers),
    contact: review.contact,
    pickup: pickupFor(booking.details, review.pickup),
    answers: questionsOf(booking.details).flatMap(({ id, label }) => {
      const answer = review.answers[id];
      return answer ? { question: label, answer } : [];
    }),
    joinsSharedTrip: review.joinsSharedTrip,
  };
}
