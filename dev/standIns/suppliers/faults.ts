import type { Fare } from '@/domain/pricing';

import type { Faults, SupplierCall, SupplierState } from './state';

export function faultsOn({ faults }: SupplierState, targets: (string | undefined)[]): Faults {
  return Object.assign({}, ...targets.map((target) => target && faults[target]));
}

/** Does a call's work as if over a network, where the request or its answer can be lost. */
export async function overNetwork<T>(
  faults: Faults,
  call: SupplierCall,
  work: () => T,
): Promise<T> {
  if (!faults.lostRequests?.includes(call)) {
    const answer = work();
    if (!faults.lostAnswers?.includes(call)) return answer;
  }
  throw new Error(`The supplier timed out on ${call}`);
}

/** The offer at its changed fare, or null if it was made to sell out. */
export function withFaults<T extends Fare>(offer: T, faults: Faults): T | null {
  if (faults.soldOut) return null;
  return { ...offer, basePaise: offer.basePaise + (faults.fareChangePaise ?? 0) };
}
