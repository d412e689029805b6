import type { ReactNode } from 'react';

import type { Offer } from '@/domain/booking/offer';
import { slotsOf } from '@/domain/booking/slots';
import { formatRupees } from '@/domain/money';
import type { Price } from '@/domain/pricing';
import { dateOf, daysBetween } from '@/domain/time';
import { Card } from '@/mobile/components/Card';
import { Divider } from '@/mobile/components/Divider';
import { Text } from '@/mobile/components/Text';
import { ValueRow } from '@/mobile/components/ValueRow';
import { strings } from '@/mobile/constants/strings';
import { dotted } from '@/mobile/utils/tripWords';

const words = strings.checkout.price;

type Line = { label: string; paise: number };

function fareLines(offer: Offer, paise: number): Line[] {
  switch (offer.mode) {
    case 'flight':
      return [{ label: words.flight(slotsOf(offer).length), paise }];
    case 'hotel': {
      const nights = daysBetween(dateOf(offer.checkIn), dateOf(offer.checkOut));
      return [{ label: words.hotel(offer.rooms, nights), paise }];
    }
    case 'bus':
      return [{ label: words.bus(offer.seats.length), paise }];
    case 'package': {
      const tickets = offer.tickets.map(({ count, name, pricePaise }) => ({
        label: words.times(count, name),
        paise: count * pricePaise,
      }));
      if (offer.groupPricePaise === null) return tickets;
      return [
        { label: words.group, paise: offer.groupPricePaise },
        ...tickets.filter((line) => line.paise > 0),
      ];
    }
  }
}

type Props = {
  price: Price;
  offer: Offer;
  /** More rows, under the total. */
  children?: ReactNode;
};

export function PriceBreakdown({ price, offer, children }: Props) {
  return (
    <Card testID="price-breakdown">
      {fareLines(offer, price.basePaise).map(({ label, paise }) => (
        <ValueRow key={label} mono label={label} value={formatRupees(paise)} />
      ))}
      <ValueRow mono label={words.taxes} value={formatRupees(price.taxPaise)} />
      {price.deal && (
        <ValueRow
          mono
          tone="gold"
          label={dotted(price.deal.title, price.deal.code)}
          value={formatRupees(-price.discountPaise)}
        />
      )}
      <Divider />
      <ValueRow total label={strings.common.total} value={formatRupees(price.totalPaise)} />
      {offer.mode === 'flight' && offer.roundTripSavingPaise > 0 && (
        <Text variant="small" tone="gold">
          {words.roundTrip(formatRupees(offer.roundTripSavingPaise))}
        </Text>
      )}
      {children}
    </Card>
  );
}
