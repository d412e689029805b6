import { useState } from 'react';

import { Button } from '@/mobile/components/Button';
import { Sheet } from '@/mobile/components/Sheet';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';

import { PriceMoved } from './PriceMoved';

const words = strings.checkout.price.moved;

type Props = { oldTotalPaise: number; newTotalPaise: number; onAccept: () => void };

/** Stops the traveler once when the fare recheck finds another price. */
export function NewPriceSheet({ oldTotalPaise, newTotalPaise, onAccept }: Props) {
  const [isOpen, setOpen] = useState(true);
  const close = () => setOpen(false);
  // "Not now" comes last, where Pay was, so that a stray second tap accepts nothing.
  const footer = (
    <>
      <Button label={words.accept} onPress={onAccept} />
      <Button variant="text" label={words.decline} onPress={close} />
    </>
  );
  return (
    <Sheet visible={isOpen} title={words.title} onClose={close} footer={footer}>
      <PriceMoved oldTotalPaise={oldTotalPaise} newTotalPaise={newTotalPaise} />
      <Text tone="second">{words.rechecked}</Text>
    </Sheet>
  );
}
