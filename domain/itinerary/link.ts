import type { Trip } from '../trips/trip';

const LINK_PATH = /\/([A-Za-z0-9][\w-]{0,127})\/([0-9a-f]{32})(\.ics|\/)?$/;

export function shareLink(baseUrl: string, trip: Pick<Trip, 'id' | 'shareToken'>): string {
  return `${baseUrl.replace(/\/$/, '')}/${trip.id}/${trip.shareToken}`;
}

export function readShareLink(path: string) {
  const [, tripId, token, ending] = LINK_PATH.exec(path) ?? [];
  if (!tripId || !token) return null;
  const calendarHref = `${ending === '/' ? '../' : ''}${token}.ics`;
  return { tripId, token, calendarHref, wantsCalendar: ending === '.ics' };
}
