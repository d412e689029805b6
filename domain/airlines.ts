export interface CheckInWindow {
  opensMinutesBefore: number;
  closesMinutesBefore: number;
}

export interface Airline {
  name: string;
  domestic: CheckInWindow | null;
  international: CheckInWindow;
  checkInUrl: string;
}

const opens = (hours: number, closesMinutesBefore: number): CheckInWindow => ({
  opensMinutesBefore: hours * 60,
  closesMinutesBefore,
});

/** By IATA code. From public airline guides, and not confirmed with the airlines. */
export const AIRLINES: Record<string, Airline> = {
  '6E': {
    name: 'IndiGo',
    domestic: opens(48, 60),
    international: opens(24, 75),
    checkInUrl: 'https://www.goindigo.in/web-check-in.html',
  },
  AI: {
    name: 'Air India',
    domestic: opens(48, 60),
    international: opens(48, 120),
    checkInUrl: 'https://www.airindia.com/in/en/manage/web-checkin.html',
  },
  IX: {
    name: 'Air India Express',
    domestic: opens(48, 60),
    international: opens(48, 75),
    checkInUrl: 'https://www.airindiaexpress.com/checkin-home',
  },
  QP: {
    name: 'Akasa Air',
    domestic: opens(48, 60),
    international: opens(48, 75),
    checkInUrl: 'https://www.akasaair.com/check-in',
  },
  SG: {
    name: 'SpiceJet',
    domestic: opens(48, 60),
    international: opens(48, 75),
    checkInUrl: 'https://www.spicejet.com/check-in',
  },
  EK: {
    name: 'Emirates',
    domestic: null,
    international: opens(48, 90),
    checkInUrl: 'https://www.emirates.com/in/english/manage-booking/online-check-in/',
  },
  SQ: {
    name: 'Singapore Airlines',
    domestic: null,
    international: opens(48, 90),
    checkInUrl: 'https://www.singaporeair.com/en_UK/us/travel-info/check-in/',
  },
  QR: {
    name: 'Qatar Airways',
    domestic: null,
    international: opens(48, 90),
    checkInUrl: 'https://cki.qatarairways.com/cki/dashboard',
  },
  EY: {
    name: 'Etihad',
    domestic: null,
    international: opens(30, 90),
    checkInUrl: 'https://www.etihad.com/en/manage/check-in',
  },
};
