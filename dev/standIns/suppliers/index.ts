import type { Clock } from '@/functions/src/server';

import { createBusSupplier } from './buses/supplier';
import { createControls } from './controls';
import { createFlightSupplier } from './flights/supplier';
import { createHotelSupplier } from './hotels/supplier';
import type { SupplierState } from './state';

export { emptySupplierState, type SupplierState } from './state';

/** Offers are worked out from their ids, so the state holds only what was sold or made to fail. */
export function createSupplierStandIns(state: SupplierState, clock: Clock) {
  return {
    flights: createFlightSupplier(state, clock),
    hotels: createHotelSupplier(state, clock),
    buses: createBusSupplier(state, clock),
    controls: createControls(state),
  };
}
