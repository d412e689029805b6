import { SORTS, type Sort } from '@/domain/excursions/browse';
import { strings } from '@/mobile/constants/strings';
import { ChoiceRow } from '../../ChoiceRow';
import { RowGroup } from '../../RowGroup';
import { Sheet } from '../../Sheet';

const words = strings.excursions.sort;

type Props = { visible: boolean; sort: Sort; onChange: (sort: Sort) => void; onClose: () => void };

export function SortSheet({ sort, onChange, ...sheet }: Props) {
  return (
    <Sheet {...sheet} title={words.title}>
      <RowGroup role="radiogroup" aria-label={words.title}>
        {SORTS.map((each) => (
          <ChoiceRow
            key={each}
            title={words.names[each]}
            selected={each === sort}
            onPress={() => {
              sheet.onClose();
              onChange(each);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
