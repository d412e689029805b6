import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import type { Booking } from '@/domain/booking/booking';
import { hotelOnTheDay } from '@/domain/checkout/prefill';
import { Section } from '@/mobile/components/Section';
import { OfferSummary } from '@/mobile/components/trips/OfferSummary';
import { strings } from '@/mobile/constants/strings';
import { useCoupon } from '@/mobile/hooks/checkout/useCoupon';
import { useProgress } from '@/mobile/hooks/checkout/useProgress';
import { useReviewForm } from '@/mobile/hooks/checkout/useReviewForm';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';
import { useSavedTrips } from '@/mobile/hooks/trips/useSavedTrips';

import { ClashWarning } from './ClashWarning';
import { ContactSection } from './ContactSection';
import { CouponField } from './CouponField';
import { HoldCountdown } from './HoldCountdown';
import { LongForm } from './LongForm';
import { PickupSection } from './PickupSection';
import { PolicyTerms } from './PolicyTerms';
import { PriceBreakdown } from './PriceBreakdown';
import { QuestionsSection } from './QuestionsSection';
import { ReviewFooter } from './ReviewFooter';
import { SharedTripSection } from './SharedTripSection';
import { TravelersSection } from './TravelersSection';

const words = strings.checkout;

type Props = { booking: Booking; carriedCode: string | null; priceNotice: ReactNode };

export function ReviewForm({ booking, carriedCode, priceNotice }: Props) {
  const offer = booking.details;
  const progress = useProgress(booking);
  const isHeld = progress.stage === 'payable';
  const hotel = hotelOnTheDay(offer, useSavedTrips(), useSavedBookings());
  const form = useReviewForm(offer, hotel);
  const coupon = useCoupon(booking, carriedCode);

  return (
    <FormProvider {...form}>
      <LongForm footer={<ReviewFooter booking={booking} progress={progress} coupon={coupon} />}>
        {isHeld && <HoldCountdown order={booking} />}
        {priceNotice}
        <ClashWarning booking={booking} />
        <OfferSummary offer={offer} />
        <TravelersSection offer={offer} />
        <ContactSection />
        {offer.mode === 'package' && (
          <>
            <PickupSection offer={offer} tripHotel={hotel} />
            <QuestionsSection offer={offer} />
          </>
        )}
        <SharedTripSection offer={offer} />
        <Section title={words.price.title}>
          <PriceBreakdown price={booking} offer={offer} />
          {isHeld && <CouponField booking={booking} coupon={coupon} />}
        </Section>
        <Section title={words.terms.title}>
          <PolicyTerms policy={offer.policy} totalPaise={booking.totalPaise} />
        </Section>
      </LongForm>
    </FormProvider>
  );
}
