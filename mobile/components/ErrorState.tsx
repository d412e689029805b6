import { strings } from '@/mobile/constants/strings';
import { describeError } from '@/mobile/services/errors';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={strings.common.errors.title}
      message={describeError(error)}
      action={{ label: strings.common.retry, variant: 'secondary', onPress: onRetry }}
    />
  );
}

export function OfflineState() {
  const { title, message } = strings.common.offline;
  return <EmptyState icon="cloud-offline-outline" tone="warning" title={title} message={message} />;
}
