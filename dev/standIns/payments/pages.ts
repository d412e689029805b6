import { html } from 'hono/html';

import type { Card } from '@/domain/account';
import { formatRupees } from '@/domain/money';
import type { Intent, IntentRequest } from '@/functions/src/adapters/payments';

import { page } from '../page';
import { TEST_CARD } from './bank';

const PROVIDER = 'TestPay';
const BANKS = ['State Bank of India', 'HDFC Bank', 'ICICI Bank', 'Axis Bank', 'Bank of Baroda'];
const WALLETS = ['PhonePe', 'Amazon Pay', 'MobiKwik', 'Airtel Money'];

const choice = (label: string, options: string[]) =>
  html`<label
    >${label}<select>
      ${options.map((name) => html`<option>${name}</option>`)}
    </select></label
  >`;

const FIELDS = {
  card: html` <label
      >Credit or debit card number
      <input
        name="number"
        inputmode="numeric"
        required
        pattern=" *([0-9] *){13,19}"
        title="13 to 19 digits"
        value="4242 4242 4242 ${TEST_CARD.last4}"
      />
    </label>
    <div class="pair">
      <label
        >Expiry
        <input
          name="expiry"
          required
          pattern="(0[1-9]|1[0-2])/[0-9]{2}"
          title="MM/YY"
          value="${TEST_CARD.expMonth}/${TEST_CARD.expYear % 100}"
        />
      </label>
      <label>CVV<input inputmode="numeric" required pattern="[0-9]{3,4}" value="123" /></label>
    </div>`,
  netbanking: choice('Bank', BANKS),
  wallet: choice('Wallet', WALLETS),
};

const summary = ({ amountPaise, description }: IntentRequest) =>
  html`<section>
    <div>
      <small>Paying Padaav</small>
      <p class="amount">${formatRupees(amountPaise)}</p>
      <p>${description}</p>
    </div>
  </section>`;

const savedCardLine = ({ brand, last4 }: Card) =>
  html`<div>
    <small>Saved card</small>
    <h2>${brand} •••• ${last4}</h2>
  </div>`;

// A plain post from a frame would add an entry to the history of the app around it.
const SUBMIT_IN_PLACE = html`<script>
  document.addEventListener('submit', async (event) => {
    event.preventDefault();
    const body = new URLSearchParams(new FormData(event.target, event.submitter));
    await fetch(location.href, { method: 'POST', body });
    location.reload();
  });
</script>`;

export const payPage = (request: IntentRequest, savedCard?: Card) =>
  page(
    PROVIDER,
    html`${summary(request)}
      <form method="post">
        <section>${savedCard ? savedCardLine(savedCard) : FIELDS[request.method]}</section>
        <button class="main" name="outcome" value="approve">Approve</button>
        <small>No money moves. Other outcomes to try:</small>
        <div class="pair">
          <button name="outcome" value="decline">Decline</button>
          <button name="outcome" value="hang">Hang</button>
          <button name="outcome" value="late">Succeed late</button>
          <button name="outcome" value="twice">Call back twice</button>
        </div>
      </form>
      ${SUBMIT_IN_PLACE}`,
  );

const HEADLINES: Record<Intent['status'], string> = {
  requires_action: 'Not paid yet',
  processing: 'Waiting for your bank…',
  succeeded: 'Payment received',
  failed: 'This payment did not go through',
};

const GO_BACK = html`<script>
  if (window.parent === window)
    location.replace(document.querySelector('[data-return]').dataset.return);
  else window.parent.postMessage('padaav:payment-return', '*');
</script>`;

export const outcomePage = (request: IntentRequest, intent: Intent, goesBack: boolean) =>
  page(
    PROVIDER,
    html`${summary(request)}
      <section data-return="${request.returnUrl}">
        <h2>${HEADLINES[intent.status]}</h2>
        <small>Close this page to go back to Padaav.</small>
      </section>
      ${goesBack && GO_BACK}`,
  );
