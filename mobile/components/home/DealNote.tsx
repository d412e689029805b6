import { LAST_MINUTE_HOURS } from '@/domain/deals/rules';
import { formatRupees, PAISE_PER_RUPEE } from '@/domain/money';
import { strings } from '@/mobile/constants/strings';
import { useDeals } from '@/mobile/hooks/home/useDeals';
import { Notice } from '../Notice';

const words = strings.home.deals;

/** The terms of the deal that opened a search, so that the traveler knows what keeps it. */
export function DealNote({ dealId }: { dealId: string }) {
  const deal = useDeals().data?.find(({ id }) => id === dealId);
  if (!deal) return null;
  const terms = [
    words.saving(deal.discountPct, formatRupees(deal.maxDiscount * PAISE_PER_RUPEE)),
    deal.onlyIn && words.onlyIn(deal.onlyIn.name),
    deal.earlyBirdDays && words.daysAhead(deal.earlyBirdDays),
    deal.lastMinute && words.withinHours(LAST_MINUTE_HOURS),
    deal.code ? words.codeCarried(deal.code) : words.inPrices,
  ];
  return <Notice tone="gold" title={deal.title} message={terms.filter(Boolean).join(' ')} />;
}
