import { HttpsError, onCall, onRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Area } from '@/domain/contract';
import { isRefusal, type RefusalDetails, type RefusalReason } from '@/domain/refusal';
import { REGION } from '@/domain/region';

import { receiveWebhook } from './booking/webhook';
import { dispatch } from './dispatch';
import type { HttpHandler } from './http';
import type { Server } from './server';
import { sweep } from './sweep';
import { serveSharedTrip } from './trips/sharedTrip';

const OPTIONS = { region: REGION, memory: '512MiB' } as const;

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalid: 'invalid-argument',
  too_large: 'invalid-argument',
  signed_out: 'unauthenticated',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  busy: 'aborted',
};

/** The deployed functions. Secrets are bound by the entry point, through `setGlobalOptions`. */
export function createEntrances(getServer: () => Server) {
  const callable = (area: Area) =>
    onCall(OPTIONS, async ({ auth, data }) => {
      try {
        return await dispatch(getServer(), area, auth?.uid ?? null, data);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        const { reason, message } = error;
        const details: RefusalDetails = { reason, message };
        throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, details);
      }
    });

  const page = (handler: HttpHandler) =>
    onRequest(OPTIONS, async (request, response) => {
      const { status, headers, body } = await handler(getServer(), {
        method: request.method,
        path: request.path,
        headers: Object.fromEntries(
          Object.entries(request.headers).map(([name, value]) => [name, String(value)]),
        ),
        body: request.rawBody?.toString() ?? '',
      });
      response.status(status).set(headers).send(body);
    });

  return {
    account: callable('account'),
    search: callable('search'),
    checkout: callable('checkout'),
    bookings: callable('bookings'),
    staff: callable('staff'),
    share: page(serveSharedTrip),
    paymentWebhook: page(receiveWebhook),
    sweep: onSchedule({ ...OPTIONS, schedule: 'every 1 minutes', timeoutSeconds: 300 }, () =>
      sweep(getServer()),
    ),
  };
}
