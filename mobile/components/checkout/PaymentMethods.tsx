import { StyleSheet, View } from 'react-native';

import type { SavedPaymentMethod } from '@/domain/account';
import { PAYMENT_METHODS } from '@/domain/booking/booking';
import { hasExpired } from '@/domain/checkout/cards';
import { ChoiceRow } from '@/mobile/components/ChoiceRow';
import { Icon } from '@/mobile/components/Icon';
import { Row } from '@/mobile/components/Layout';
import { RowGroup } from '@/mobile/components/RowGroup';
import { Section } from '@/mobile/components/Section';
import { Text } from '@/mobile/components/Text';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import type { WayToPay } from '@/mobile/hooks/checkout/usePay';
import { serverNow } from '@/mobile/services/clock';
import { cardExpiry, cardName } from '@/mobile/utils/cardWords';

import { CheckboxLine } from './CheckboxLine';

const words = strings.checkout.payment;
const ICONS = {
  card: 'card-outline',
  netbanking: 'business-outline',
  wallet: 'wallet-outline',
} as const;

type Props = { cards: SavedPaymentMethod[]; way: WayToPay; onChange: (way: WayToPay) => void };

export function PaymentMethods({ cards, way, onChange }: Props) {
  const now = serverNow();
  const newMethod = way.savedMethodId ? null : way.method;
  return (
    <Section title={words.methodsTitle}>
      <RowGroup role="radiogroup" aria-label={words.methodsTitle}>
        {cards.map((card) => (
          <ChoiceRow
            key={card.id}
            title={cardName(card)}
            detail={cardExpiry(card, now)}
            trailing={<Icon name="card" tone="second" size={20} />}
            disabled={hasExpired(card, now)}
            selected={card.id === way.savedMethodId}
            onPress={() => onChange({ savedMethodId: card.id })}
          />
        ))}
        {PAYMENT_METHODS.map((method) => (
          <View key={method}>
            <ChoiceRow
              title={words.methods[method]}
              trailing={<Icon name={ICONS[method]} tone="second" size={20} />}
              selected={method === newMethod}
              onPress={() => onChange({ method })}
            />
            {method === 'card' && newMethod === 'card' && (
              <View style={styles.saveCard}>
                <CheckboxLine
                  label={words.saveCard}
                  checked={way.saveCard ?? false}
                  onChange={(saveCard) => onChange({ method, saveCard })}
                />
              </View>
            )}
          </View>
        ))}
      </RowGroup>
      <Row align="flex-start">
        <Icon name="lock-closed" tone="quiet" size={15} />
        <Text variant="small" tone="quiet" grow>
          {words.secure}
        </Text>
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  saveCard: {
    marginTop: -space.sm,
    paddingLeft: 46,
    paddingRight: space.card,
    paddingBottom: space.xs,
  },
});
