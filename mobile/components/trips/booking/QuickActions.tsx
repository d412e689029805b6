import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Booking } from '@/domain/booking/booking';
import { outlineOf } from '@/domain/booking/offer';
import { bookingSummaryHtml } from '@/domain/itinerary/summary';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useSavedTrip } from '@/mobile/hooks/trips/useSavedTrips';
import { usePhone } from '@/mobile/hooks/usePhone';
import { calendarFor, fileName } from '@/mobile/services/tripFiles';
import { showError } from '@/mobile/store/toast';
import { Card } from '../../Card';
import { Icon, type IconName } from '../../Icon';
import { Row } from '../../Layout';
import { Text } from '../../Text';

const words = strings.trips.actions;

type TileProps = { icon: IconName; label: string; spoken?: string; onPress: () => void };

function Tile({ icon, label, spoken = label, onPress }: TileProps) {
  return (
    <Card aria-label={spoken} onPress={onPress} style={styles.tile}>
      <Icon name={icon} tone="action" />
      <Text variant="smallStrong" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Card>
  );
}

/** Ways to take a confirmed booking elsewhere. The files are made on the phone, so need no signal. */
export function QuickActions({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const phone = usePhone();
  const { tripId, pnr, details } = booking;
  const { title } = outlineOf(details);
  const tripName = useSavedTrip(tripId)?.name ?? title;
  if (!pnr) return null;

  const html = () => bookingSummaryHtml(booking, tripName);
  return (
    <Row align="stretch">
      {tripId !== null && (
        <Tile
          icon="share-social-outline"
          label={words.share}
          onPress={() => navigation.navigate('ShareTrip', { tripId })}
        />
      )}
      <Tile
        icon="calendar-outline"
        label={words.calendar}
        spoken={words.addToCalendar}
        onPress={() => phone.shareFile(calendarFor(title, [booking])).catch(showError)}
      />
      <Tile
        icon="document-text-outline"
        label={words.pdf}
        spoken={words.sendPdf}
        onPress={() =>
          phone.sharePdf({ name: fileName(title, 'pdf'), html: html() }).catch(showError)
        }
      />
      <Tile
        icon="print-outline"
        label={words.print}
        onPress={() => phone.print(html()).catch(showError)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
});
