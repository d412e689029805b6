import type { Plan } from '@/domain/itinerary/plan';
import { planText } from '@/domain/itinerary/text';
import { strings } from '@/mobile/constants/strings';
import { useTripLink } from '@/mobile/hooks/trips/useTripLink';
import { useOnline } from '@/mobile/hooks/useOnline';
import { usePhone } from '@/mobile/hooks/usePhone';
import { showError } from '@/mobile/store/toast';
import { Button } from '../../Button';
import { Row } from '../../Layout';

const words = strings.trips.share;

export function ShareButtons({ tripId, plan }: { tripId: string; plan: Plan }) {
  const phone = usePhone();
  const online = useOnline();
  const { link, share, sharing } = useTripLink(tripId);
  return (
    <Row align="stretch">
      <Button
        grow
        variant="secondary"
        label={words.shareText}
        onPress={() => phone.shareText(planText(plan)).catch(showError)}
      />
      <Button
        grow
        icon="link"
        label={words.shareLink}
        disabled={!online && !link}
        loading={sharing}
        onPress={share}
      />
    </Row>
  );
}
