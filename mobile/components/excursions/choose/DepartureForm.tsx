import { freeUntil } from '@/domain/booking/policy';
import type { Picks } from '@/domain/excursions/choice';
import type { ExcursionBooking } from '@/domain/excursions/moving';
import { excursionOffer } from '@/domain/excursions/offer';
import type { Excursion, ExcursionOption } from '@/domain/excursions/schema';
import type { Market } from '@/domain/excursions/starts';
import { formatRupees } from '@/domain/money';
import { formatDay } from '@/domain/timeWords';
import { clashesWith } from '@/domain/trips/clashes';
import { strings } from '@/mobile/constants/strings';
import { useChoice } from '@/mobile/hooks/excursions/useChoice';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';
import { PolicyTerms } from '../../checkout/PolicyTerms';
import { PriceBreakdown } from '../../checkout/PriceBreakdown';
import { Notice } from '../../Notice';
import { RowGroup } from '../../RowGroup';
import { Screen } from '../../Screen';
import { Section } from '../../Section';
import { PictureRow } from '../PictureRow';
import { ContinueBar } from './ContinueBar';
import { OptionPicker } from './OptionPicker';
import { PartyPicker } from './PartyPicker';
import { PriceCalendar } from './PriceCalendar';
import { StartTimes } from './StartTimes';

const { choose: words, detail } = strings.excursions;

export type DepartureFormProps = {
  excursion: Excursion;
  option: ExcursionOption;
  picks: Picks;
  market: Market;
  /** A booking to move to another date or time, with its option and party as they are. */
  moving?: ExcursionBooking;
};

export function DepartureForm({ excursion, option, picks, market, moving }: DepartureFormProps) {
  const { choice, pickOption, pickDate, pickTime, setCount } = useChoice(
    excursion,
    option,
    picks,
    market,
  );
  const otherBookings = useSavedBookings().filter(({ id }) => id !== moving?.id);
  const { order } = choice;
  const offer = order && excursionOffer(excursion, order.selection, market.now);
  const clashes = offer ? clashesWith(offer, otherBookings) : [];
  const missesFreeCancellation =
    !moving && offer?.policy[0]?.refundPct === 100 && !freeUntil(offer.policy, market.now);
  const booked = moving?.details;

  return (
    <Screen footer={<ContinueBar choice={choice} moving={moving} onPickDate={pickDate} />}>
      <RowGroup>
        <PictureRow
          image={excursion.images[0] ?? null}
          category={excursion.category}
          title={excursion.title}
          detail={
            booked
              ? words.booked(formatDay(booked.date), booked.time, formatRupees(moving.totalPaise))
              : choice.option.name
          }
        />
      </RowGroup>
      {!moving && excursion.options.length > 1 && (
        <Section title={words.option}>
          <OptionPicker excursion={excursion} choice={choice} market={market} onPick={pickOption} />
        </Section>
      )}
      <Section title={words.date}>
        <PriceCalendar
          excursion={excursion}
          choice={choice}
          market={market}
          bookedDate={booked?.date}
          onPick={pickDate}
        />
      </Section>
      {choice.starts.length > 0 && (
        <Section title={words.startTime(formatDay(choice.date))}>
          <StartTimes
            excursion={excursion}
            choice={choice}
            booked={booked?.start}
            onPick={pickTime}
          />
          {missesFreeCancellation && <Notice message={words.tooLateForFree} />}
          {clashes.length > 0 && (
            <Notice tone="warning" title={words.clash} message={clashes.join('\n')} />
          )}
        </Section>
      )}
      {!moving && (
        <Section title={words.travelers}>
          <PartyPicker choice={choice} onCount={setCount} />
        </Section>
      )}
      {!moving && offer && (
        <>
          <Section title={words.price}>
            <PriceBreakdown price={order.price} offer={offer} />
          </Section>
          <Section title={detail.cancellation}>
            <PolicyTerms policy={offer.policy} totalPaise={order.price.totalPaise} />
          </Section>
        </>
      )}
    </Screen>
  );
}
