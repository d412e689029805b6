import { createHmac } from 'node:crypto';

const SIGNATURE_HEADER = 'x-testpay-signature';
const SIGNING_KEY = 'testpay';

const sign = (body: string) => createHmac('sha256', SIGNING_KEY).update(body).digest('hex');

export function webhookFor(key: string) {
  const body = JSON.stringify({ key });
  const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: sign(body) };
  return { method: 'POST', headers, body };
}

export async function readWebhook(
  body: string,
  headers: Record<string, string>,
): Promise<string | null> {
  return headers[SIGNATURE_HEADER] === sign(body) ? JSON.parse(body).key : null;
}
