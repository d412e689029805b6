import type { Booking } from '@/domain/booking/booking';
import { isLive } from '@/domain/booking/state';
import { formatPhone } from '@/domain/phone';
import type { Point } from '@/domain/places/distance';
import { formatTime } from '@/domain/timeWords';
import { strings } from '@/mobile/constants/strings';
import { usePhone } from '@/mobile/hooks/usePhone';
import { showError } from '@/mobile/store/toast';
import { Icon } from '../../Icon';
import { IconRow, type IconRowProps } from '../../IconRow';
import { RowGroup } from '../../RowGroup';
import { Section } from '../../Section';

const { onTheDay: words, events, sections } = strings.trips;

type Line = Pick<IconRowProps, 'icon' | 'title' | 'detail' | 'trailing'> & { link?: string };

const place = (title: string, detail: string, where: Point | string): Line => ({
  icon: 'location',
  title,
  detail,
  trailing: <Icon name="navigate-outline" tone="action" />,
  link: `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(
    typeof where === 'string' ? where : `${where.lat},${where.lng}`,
  )}`,
});

const call = (name: string, number: string): Line => ({
  icon: 'call',
  title: words.call(name),
  detail: formatPhone(number),
  link: `tel:${number.replace(/[^+\d]/g, '')}`,
});

function linesOf({ details: offer, pickup }: Booking): Line[] {
  switch (offer.mode) {
    case 'flight':
      return [];
    case 'hotel': {
      const { hotel } = offer;
      return [place(words.directions, hotel.address, hotel), call(hotel.name, hotel.phone)];
    }
    case 'bus': {
      const {
        boardingPoint: { name, at },
        trip,
      } = offer;
      return [
        place(events.boardAt(name), words.beThere(formatTime(at)), `${name}, ${trip.from.city}`),
        call(trip.operator, trip.operatorPhone),
      ];
    }
    case 'package': {
      const { meetingPoint, operator, whatToBring } = offer;
      const lines = [
        place(
          events[pickup ? 'startsAt' : 'meetAt'](meetingPoint.name),
          meetingPoint.directions,
          meetingPoint,
        ),
        call(operator.name, operator.phone),
      ];
      if (pickup) {
        const detail = pickup.at ? words.beThere(formatTime(pickup.at)) : words.pickupLater;
        lines.unshift({ icon: 'car', title: events.pickupFrom(pickup.name), detail });
      }
      if (whatToBring.length) {
        lines.push({ icon: 'bag-handle', title: words.bring, detail: whatToBring.join('\n') });
      }
      return lines;
    }
  }
}

/** Where to be and whom to ring, in words that need no map or signal. */
export function OnTheDay({ booking }: { booking: Booking }) {
  const phone = usePhone();
  const lines = isLive(booking) ? linesOf(booking) : [];
  if (!lines.length) return null;
  return (
    <Section title={sections.onTheDay}>
      <RowGroup>
        {lines.map(({ link, ...line }) => (
          <IconRow
            key={line.title}
            {...line}
            onPress={link ? () => phone.openLink(link).catch(showError) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
