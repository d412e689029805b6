import { html } from 'hono/html';

import type { Booking } from '../booking/booking';
import { isLive } from '../booking/state';
import { bookingMarkup } from './bookingMarkup';
import { documentHtml } from './document';
import { REFERENCE_NAMES } from './facts';
import { qrDrawing } from './qr';

function qrMarkup(code: string) {
  const { path, viewBox } = qrDrawing(code);
  return html`<svg class="qr" viewBox="${viewBox}"><path d="${path}" /></svg>`;
}

/** For printing, and for the PDF. */
export function bookingSummaryHtml(booking: Booking, tripName: string): string {
  const { mode, pnr } = booking;
  const stub =
    pnr &&
    isLive(booking) &&
    html`<section class="stub">
      ${mode === 'package' && qrMarkup(pnr)}
      <p class="caps">${REFERENCE_NAMES[mode]}</p>
      <strong>${pnr}</strong>
    </section>`;
  return documentHtml(tripName, html`${stub}${bookingMarkup(booking, tripName)}`);
}
