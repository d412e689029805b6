import { HOUR, instantOf, shiftTime, type Instant, type LocalTime } from '../time';

export interface RefundTier {
  until: LocalTime;
  refundPct: number;
}

/** Earliest deadline first. After the last one, nothing is refunded. */
export type CancellationPolicy = RefundTier[];

export function policyBefore(
  start: LocalTime,
  rules: readonly { hoursBefore: number; refundPct: number }[],
): CancellationPolicy {
  return [...rules]
    .sort((a, b) => b.hoursBefore - a.hoursBefore)
    .map(({ hoursBefore, refundPct }) => ({
      until: shiftTime(start, -hoursBefore * HOUR),
      refundPct,
    }));
}

export function tierAt(policy: CancellationPolicy, now: Instant): RefundTier | undefined {
  return policy.find(({ until }) => now <= instantOf(until));
}

export function refundPctAt(policy: CancellationPolicy, now: Instant): number {
  return tierAt(policy, now)?.refundPct ?? 0;
}

/** The deadline for a full refund, or null if there is none or it has passed. */
export function freeUntil(policy: CancellationPolicy, now: Instant): LocalTime | null {
  const tier = tierAt(policy, now);
  return tier?.refundPct === 100 ? tier.until : null;
}

export function capPolicy(policy: CancellationPolicy, maxPct: number): CancellationPolicy {
  return policy
    .map((tier) => ({ ...tier, refundPct: Math.min(tier.refundPct, maxPct) }))
    .filter(({ refundPct }, index, tiers) => refundPct !== (tiers[index + 1]?.refundPct ?? 0));
}
