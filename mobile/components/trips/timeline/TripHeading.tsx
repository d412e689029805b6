import { useState } from 'react';
import type { Instant } from '@/domain/time';
import type { TripOverview } from '@/domain/trips/overview';
import { strings } from '@/mobile/constants/strings';
import { formatSpan } from '@/mobile/utils/tripWords';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { LastUpdated } from '../LastUpdated';
import { TripTags } from '../TripTags';
import { RenameTripForm } from './RenameTripForm';

const words = strings.trips.rename;

export function TripHeading({ trip, now }: { trip: TripOverview; now: Instant }) {
  const [renaming, setRenaming] = useState(false);
  // Outlasts the sheet, so that closing it by accident loses nothing.
  const [draft, setDraft] = useState<string>();

  function finishRenaming() {
    setRenaming(false);
    setDraft(undefined);
  }

  return (
    <Column gap={0}>
      <Row>
        <Text variant="display" role="heading" grow>
          {trip.name}
        </Text>
        <IconButton
          icon="pencil"
          tone="action"
          outlined
          label={words.title}
          onPress={() => setRenaming(true)}
        />
      </Row>
      <Row wrap>
        <Text tone="second">{formatSpan(trip.start, trip.end)}</Text>
        <TripTags trip={trip} now={now} />
      </Row>
      <LastUpdated />
      <Sheet visible={renaming} title={words.title} onClose={() => setRenaming(false)}>
        <RenameTripForm
          tripId={trip.key}
          name={draft ?? trip.name}
          onType={setDraft}
          onRenamed={finishRenaming}
        />
      </Sheet>
    </Column>
  );
}
