import type { Standing } from '@/domain/trips/standing';
import type { Tone } from '@/mobile/constants/palettes';
import { strings } from '@/mobile/constants/strings';
import type { IconName } from '../Icon';
import { Tag } from '../Tag';

const GOOD = { tone: 'good', icon: 'checkmark-circle' } as const;
const WAITING = { tone: 'warning', icon: 'time' } as const;
const OFF = { tone: 'bad', icon: 'close-circle' } as const;

export const STANDING_LOOKS: Record<Standing, { tone: Tone; icon: IconName }> = {
  payment: WAITING,
  bank: WAITING,
  supplier: WAITING,
  confirmed: GOOD,
  modified: GOOD,
  completed: { tone: 'second', icon: 'checkmark-done' },
  cancel_requested: WAITING,
  cancelled: OFF,
  failed: OFF,
};

export function StandingTag({ standing }: { standing: Standing }) {
  return <Tag label={strings.trips.standings[standing]} {...STANDING_LOOKS[standing]} />;
}
