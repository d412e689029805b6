import type { Mode } from '@/domain/booking/offer';
import type { IconName } from '../Icon';

export const MODE_ICONS: Record<Mode, IconName> = {
  flight: 'airplane',
  hotel: 'bed',
  bus: 'bus',
  package: 'ticket',
};
