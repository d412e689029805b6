import { StyleSheet } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useOnline } from '@/mobile/hooks/useOnline';
import { useRequireSignIn } from '@/mobile/hooks/useRequireSignIn';
import { describeError } from '@/mobile/services/errors';
import { isSignedIn, useAccountStore } from '@/mobile/store/account';
import { useSavedTripsStore } from '@/mobile/store/savedTrips';
import { syncTrips } from '@/mobile/store/tripSync';
import { formatMoment } from '@/mobile/utils/tripWords';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

const words = strings.trips.saved;

function SyncProblem({ error }: { error: unknown }) {
  const requireSignIn = useRequireSignIn();
  if (useAccountStore(isSignedIn))
    return <Notice tone="warning" title={words.stale} message={describeError(error)} />;
  const action = { label: strings.common.signIn, onPress: () => requireSignIn().then(syncTrips) };
  return <Notice tone="warning" message={words.sessionLost} action={action} />;
}

/** When the server last vouched for what is on screen. `tight` takes up the gaps around it. */
export function LastUpdated({ tight }: { tight?: boolean }) {
  const { syncedAt, syncing, syncError, unsaved } = useSavedTripsStore();
  const online = useOnline();
  // Offline, the banner above already says why.
  const hasFailed = online && !!syncError;
  const isStale = hasFailed || !online;
  if (!syncedAt) return null;
  return (
    <Column gap={0} style={tight && styles.tight}>
      <Row gap={6}>
        <Icon
          name={isStale ? 'cloud-offline-outline' : 'cloud-done-outline'}
          tone={isStale ? 'warning' : 'quiet'}
          size={15}
        />
        <Text variant="small" tone="quiet" grow>
          {words.lastUpdated(formatMoment(syncedAt))}
        </Text>
        <IconButton
          icon="refresh"
          tone="second"
          label={words.refresh}
          disabled={syncing || !online}
          onPress={syncTrips}
          style={styles.refresh}
        />
      </Row>
      {(hasFailed || unsaved) && (
        <Column style={styles.problems}>
          {hasFailed && <SyncProblem error={syncError} />}
          {unsaved && <Notice tone="warning" message={words.unsaved} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tight: { marginVertical: -space.md },
  refresh: { marginRight: -space.sm },
  problems: { paddingBottom: space.md },
});
