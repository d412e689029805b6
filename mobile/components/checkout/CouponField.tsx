import type { Booking } from '@/domain/booking/booking';
import { formatRupees } from '@/domain/money';
import { Button } from '@/mobile/components/Button';
import { IconRow } from '@/mobile/components/IconRow';
import { RowGroup } from '@/mobile/components/RowGroup';
import { TextField } from '@/mobile/components/TextField';
import { strings } from '@/mobile/constants/strings';
import type { Coupon } from '@/mobile/hooks/checkout/useCoupon';
import { describeError } from '@/mobile/services/errors';
import { showError } from '@/mobile/store/toast';

const words = strings.checkout.coupon;

type Props = { booking: Booking; coupon: Coupon };

export function CouponField({ booking, coupon }: Props) {
  const button = { variant: 'text', compact: true, loading: coupon.isPending } as const;
  const apply = () => coupon.apply(coupon.typed);

  const code = booking.deal?.code;
  if (code) {
    return (
      <RowGroup>
        <IconRow
          icon="pricetag"
          tone="gold"
          title={words.applied(code)}
          detail={words.saves(formatRupees(booking.discountPaise))}
          trailing={
            <Button
              {...button}
              label={words.remove}
              aria-label={words.removeCode(code)}
              onPress={() => coupon.apply(null, { onError: showError })}
            />
          }
        />
      </RowGroup>
    );
  }

  return (
    <TextField
      mono
      icon="pricetag-outline"
      label={words.label}
      value={coupon.typed}
      onChangeText={coupon.type}
      onSubmitEditing={apply}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      hint={coupon.carriedNote ?? undefined}
      error={coupon.error ? describeError(coupon.error) : undefined}
      trailing={<Button {...button} label={words.apply} onPress={apply} />}
    />
  );
}
