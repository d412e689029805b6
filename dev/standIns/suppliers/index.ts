import { notConnected } from '@/functions/src/adapters/notConnected';
import type { Clock } from '@/functions/src/server';

export const emptySupplierState = () => ({});
export type SupplierState = ReturnType<typeof emptySupplierState>;

/** `controls` is one flat object of methods that take and give JSON: journeys call it remotely. */
export function createSupplierStandIns(_state: SupplierState, _clock: Clock) {
  const { flights, hotels, buses } = notConnected;
  return { flights, hotels, buses, controls: {} };
}
