import { onlineManager } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';
import { isRefusal } from '@/domain/refusal';
import { strings } from '@/mobile/constants/strings';
import { NoConnection } from './network';

const UNREACHABLE_CODES = [
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/unavailable',
];

const codeOf = (error: unknown) => (error instanceof FirebaseError ? error.code : '');

export function isConnectionError(error: unknown) {
  // A callable that gets no HTTP answer fails as "internal"; one that crashed, as "INTERNAL".
  const unanswered =
    error instanceof FirebaseError &&
    error.code === 'functions/internal' &&
    error.message.startsWith('internal');
  return error instanceof NoConnection || unanswered || UNREACHABLE_CODES.includes(codeOf(error));
}

/** Any failure, in words fit to show to the traveler. */
export function describeError(error: unknown): string {
  const words = strings.common.errors;
  if (isRefusal(error)) return error.message;
  if (isConnectionError(error)) return onlineManager.isOnline() ? words.unreachable : words.offline;
  if (codeOf(error).endsWith('unauthenticated')) return words.signedOut;
  if (codeOf(error) === 'permission-denied') return words.notAllowed;
  return words.unknown;
}
