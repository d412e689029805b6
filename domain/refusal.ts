const WORDS = {
  invalid: 'Something in that request is not right. Check it and try again.',
  too_large: 'That request is too large.',
  signed_out: 'Sign in to continue.',
  forbidden: 'Your account is not allowed to do that.',
  not_found: 'We could not find that.',
  not_connected: 'This service is not available yet.',
  rate_limited: 'Too many tries. Wait a little and try again.',
  busy: 'A lot of people are booking right now. Try again in a moment.',
  wrong_code: 'That code is not right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  unavailable: 'This option is no longer available',
  search_failed: 'We could not get results just now. Try again.',
  too_many_holds: 'You have 3 bookings waiting for payment. Finish one, or try again shortly.',
  hold_lapsed: 'The time to finish this booking has run out.',
  coupon: 'That code cannot be used on this booking.',
  travelers: 'Add the travelers before paying.',
  payment_pending: 'We are checking your last payment with the bank.',
  payment_unreachable: 'We could not reach the payment provider. Try again.',
  not_now: 'This booking cannot be changed right now.',
} as const;

export type RefusalReason = keyof typeof WORDS;

/** A request that the business turns down. Its message is fit to show to the person who asked. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string = WORDS[reason]) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

export function isRefusal(error: unknown, reason?: RefusalReason): error is Refusal {
  return error instanceof Refusal && (!reason || error.reason === reason);
}

/** What a callable's error carries in `details`, so that the app can rebuild the refusal. */
export interface RefusalDetails {
  reason: RefusalReason;
  message: string;
}
