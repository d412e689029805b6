import { describeError } from '@/mobile/services/errors';
import { Notice } from './Notice';

/** Why an action failed. Draws nothing while there is no error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="bad" message={describeError(error)} /> : null;
}
