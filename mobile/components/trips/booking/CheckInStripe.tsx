import { instantOf, type Instant } from '@/domain/time';
import { formatTime } from '@/domain/timeWords';
import type { CheckInStage } from '@/domain/trips/checkIn';
import { strings } from '@/mobile/constants/strings';
import { useSavedTripsStore } from '@/mobile/store/savedTrips';
import { formatTimeLeft } from '@/mobile/utils/tripWords';
import { Stripe } from '../../Stripe';

const words = strings.trips.checkIn;

type Props = { stage: CheckInStage; airlineName: string; now: Instant };

export function CheckInStripe({ stage, airlineName, now }: Props) {
  const remindersOn = useSavedTripsStore((saved) => saved.remindersOn);
  const title = 'at' in stage ? words[stage.phase](formatTime(stage.at)) : words[stage.phase];
  const timeLeft = 'at' in stage ? formatTimeLeft(instantOf(stage.at), now) : undefined;
  switch (stage.phase) {
    case 'waiting':
      return (
        <Stripe
          title={title}
          detail={remindersOn ? words.willRemind : undefined}
          timeLeft={timeLeft}
        />
      );
    case 'open':
      return <Stripe title={title} tone="good" timeLeft={timeLeft} />;
    case 'closed':
      return <Stripe title={title} detail={words.goToCounter} tone="warning" icon="lock-closed" />;
    case 'done':
      return (
        <Stripe title={title} detail={words.boardingPass} tone="good" icon="checkmark-circle" />
      );
    case 'departed':
      return <Stripe title={title} tone="quiet" icon="airplane" />;
    case 'unknown':
      return (
        <Stripe title={title} detail={words.noWindow(airlineName)} icon="information-circle" />
      );
  }
}
