import { html, raw } from 'hono/html';

import { dateOf } from '../time';
import { formatDate, formatDayShift, formatElapsed, formatTime } from '../timeWords';
import { DOCUMENT_STYLE } from './documentStyle';
import type { Fact } from './facts';
import { describeSpot, type Plan, type PlanEntry } from './plan';

/** Made by `html`, which escapes every value put into it. */
export type Markup = ReturnType<typeof html>;

const MODE_WORDS = {
  flight: { name: 'Flight', start: 'Departs', end: 'Arrives' },
  bus: { name: 'Bus', start: 'Boards', end: 'Arrives' },
  hotel: { name: 'Hotel', start: 'Check-in', end: 'Check-out' },
  package: { name: 'Excursion', start: 'Starts', end: 'Ends' },
};

export function factsMarkup(facts: readonly Fact[]): Markup {
  return html`<table>
    ${facts.map(
      ({ label, value }) =>
        html`<tr>
          <th scope="row">${label}</th>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;
}

function entryMarkup(entry: PlanEntry): Markup {
  const { mode, title, provider, flightNumber, start, end, from, to, status, travelers } = entry;
  const words = MODE_WORDS[mode];
  const byline =
    mode === 'hotel'
      ? []
      : [provider, flightNumber, formatElapsed(start, end), formatDayShift(start, end)];
  const places = to
    ? [
        { label: 'From', value: describeSpot(from) },
        { label: 'To', value: describeSpot(to) },
      ]
    : [{ label: 'Where', value: [describeSpot(from), from.detail].filter(Boolean).join('. ') }];
  return html`<section>
    <p class="caps">
      ${words.name} <span class="${status === 'Confirmed' ? 'good' : 'bad'}">${status}</span>
    </p>
    <h3>${title}</h3>
    <p>${byline.filter(Boolean).join(' · ')}</p>
    <table class="times">
      <tr>
        <th scope="col">${words.start}</th>
        <th scope="col">${words.end}</th>
      </tr>
      <tr>
        <td>${formatTime(start)}</td>
        <td>${formatTime(end)}</td>
      </tr>
    </table>
    ${factsMarkup([...places, { label: 'Who', value: travelers.join(', ') }, ...entry.facts])}
  </section>`;
}

/** The plan's entries under a heading for each day. */
export function planMarkup({ entries }: Plan): Markup[] {
  return entries.map((entry, index) => {
    const isNewDay = dateOf(entry.start) !== dateOf(entries[index - 1]?.start ?? '');
    const day = html`<h2 class="caps">${formatDate(entry.start, 'EEEE d MMMM yyyy')}</h2>`;
    return html`${isNewDay && day}${entryMarkup(entry)}`;
  });
}

/** A whole page that needs no script and no further request. */
export function documentHtml(title: string, body: Markup, head?: Markup): string {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <link rel="icon" href="data:," />
        <title>${title} · Padaav</title>
        ${raw(`<style>${DOCUMENT_STYLE}</style>`)} ${head}
      </head>
      <body>
        <main>
          <p class="caps brand">Padaav</p>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return String(page).replace(/\n\s+/g, '\n');
}
