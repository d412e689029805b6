import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useTripLink } from '@/mobile/hooks/trips/useTripLink';
import { useOnline } from '@/mobile/hooks/useOnline';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { CopyField } from '../CopyField';

const words = strings.trips.share;

export function LiveLink({ tripId }: { tripId: string }) {
  const online = useOnline();
  const { link, revoke, revoking } = useTripLink(tripId);
  if (!link) return null;
  return (
    <Card style={{ gap: space.md }}>
      <Tag label={words.linkOn} tone="good" icon="link" />
      <Text variant="small" tone="second">
        {words.linkOnDetail}
      </Text>
      <CopyField label={words.link} value={link} variant="figureSmall" lines={1} />
      <Button
        compact
        variant="danger"
        label={words.revoke}
        disabled={!online}
        loading={revoking}
        onPress={revoke}
      />
    </Card>
  );
}
