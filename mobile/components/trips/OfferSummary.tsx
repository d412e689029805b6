import type { Offer } from '@/domain/booking/offer';
import { BusSummary } from './offer/BusSummary';
import { ExcursionSummary } from './offer/ExcursionSummary';
import { FlightSummary } from './offer/FlightSummary';
import { StaySummary } from './offer/StaySummary';

/** The itinerary of an offer of any mode, in cards of its own. */
export function OfferSummary({ offer }: { offer: Offer }) {
  switch (offer.mode) {
    case 'flight':
      return <FlightSummary offer={offer} />;
    case 'hotel':
      return <StaySummary offer={offer} />;
    case 'bus':
      return <BusSummary offer={offer} />;
    case 'package':
      return <ExcursionSummary offer={offer} />;
  }
}
