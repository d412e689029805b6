import type { BoardingPoint } from '@/domain/buses/offer';
import { clockOf } from '@/domain/time';
import { formatDay } from '@/domain/timeWords';
import { strings } from '@/mobile/constants/strings';
import { ChoiceRow } from '../ChoiceRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

type Props = { points: BoardingPoint[]; chosenId?: string; onChoose: (id: string) => void };

/** Each with its own date, since a night bus reaches its later stops after midnight. */
export function BoardingPoints({ points, chosenId, onChoose }: Props) {
  return (
    <RowGroup role="radiogroup" aria-label={strings.buses.seatMap.boardingPoint}>
      {points.map(({ id, name, at }) => (
        <ChoiceRow
          key={id}
          title={name}
          detail={formatDay(at)}
          trailing={<Text variant="figure">{clockOf(at)}</Text>}
          selected={id === chosenId}
          onPress={() => onChoose(id)}
        />
      ))}
    </RowGroup>
  );
}
