import { useState } from 'react';
import { Keyboard } from 'react-native';
import { placeById } from '@/domain/places/search';
import { strings } from '@/mobile/constants/strings';
import type { FieldProps } from '../Field';
import type { IconName } from '../Icon';
import { PickerField } from '../PickerField';
import { Sheet } from '../Sheet';
import { PlaceList, type PlaceListProps } from './PlaceList';
import { shortName } from './shortName';

type Props = FieldProps &
  PlaceListProps & {
    placeId?: string | null;
    /** Shown when the choice is typed text rather than a place. */
    text?: string;
    icon: IconName;
    disabled?: boolean;
  };

export function PlaceField({ use, placeId, text, onPick, asTyped, ...field }: Props) {
  const [open, setOpen] = useState(false);
  const place = placeId ? placeById(placeId) : undefined;

  function close() {
    Keyboard.dismiss();
    setOpen(false);
  }

  const thenClose =
    <Choice,>(choose: (choice: Choice) => void) =>
    (choice: Choice) => {
      choose(choice);
      close();
    };

  return (
    <>
      <PickerField
        {...field}
        value={place ? shortName(place) : text}
        detail={place?.code ? place.name : place?.area}
        placeholder={strings.places.hints[use]}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={field.label} scroll={false} onClose={close}>
        <PlaceList
          use={use}
          onPick={thenClose(onPick)}
          asTyped={asTyped && { ...asTyped, onPick: thenClose(asTyped.onPick) }}
        />
      </Sheet>
    </>
  );
}
