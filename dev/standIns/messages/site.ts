import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { html } from 'hono/html';

import type { Instant } from '@/domain/time';

import { page, type Markup } from '../page';
import type { ReceivedMail } from './mailbox';
import type { SentSms } from './sms';

const entry = (at: Instant, heading: string, content: Markup) => ({
  at,
  markup: html`<section>
    <small>${heading} · ${new Date(at).toLocaleString('en-IN')}</small>
    ${content}
  </section>`,
});

const smsEntry = ({ at, to, text }: SentSms) => entry(at, `SMS to ${to}`, html`<p>${text}</p>`);

const mailEntry = ({ at, to, subject, attachments }: ReceivedMail, index: number) =>
  entry(
    at,
    `Mail to ${to.join(', ')}`,
    html`<h2><a href="/mail/${index}">${subject}</a></h2>
      ${attachments.map(({ filename }, part) => html`<a href="/mail/${index}/${part}" download="${filename}">${filename}</a>`)}`,
  );

/** What has been sent: a page for people, and JSON for the dev app and the journeys. */
export function messageSite(sms: SentSms[], mail: ReceivedMail[]) {
  return new Hono()
    .get('/', (c) => {
      const entries = [...sms.map(smsEntry), ...mail.map(mailEntry)].sort((a, b) => b.at - a.at);
      const nothing = html`<section>No mail or SMS has been sent yet.</section>`;
      return c.html(
        page('Sent messages', entries.length ? entries.map(({ markup }) => markup) : nothing),
      );
    })
    .get('/sms', cors(), (c) =>
      c.json(sms.filter(({ at }) => at > Number(c.req.query('since') ?? 0))),
    )
    .get('/mail', (c) => c.json(mail))
    .get('/mail/:index', (c) => {
      const message = mail[Number(c.req.param('index'))];
      return message ? c.html(message.html) : c.notFound();
    })
    .get('/mail/:index/:part', (c) => {
      const file = mail[Number(c.req.param('index'))]?.attachments[Number(c.req.param('part'))];
      return file ? c.body(file.content, 200, { 'Content-Type': file.contentType }) : c.notFound();
    });
}
