import { StyleSheet } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { PlaceField } from '../places/PlaceField';

const words = strings.places.search;
const ENDS = ['from', 'to'] as const;
const ICONS = { from: 'radio-button-on', to: 'location' } as const;

type Route = Record<(typeof ENDS)[number], string>;

type Props = {
  use: 'flights' | 'buses';
  route: Route;
  errors: Partial<Record<keyof Route, { message?: string }>>;
  fixed?: boolean;
  onChange: (route: Partial<Route>) => void;
};

export function RouteFields({ use, route, errors, fixed, onChange }: Props) {
  return (
    <Row>
      <Column grow gap={space.md}>
        {ENDS.map((end) => (
          <PlaceField
            key={end}
            use={use}
            label={words[end]}
            icon={ICONS[end]}
            placeId={route[end]}
            error={errors[end]?.message}
            disabled={fixed}
            onPick={({ id }) => onChange({ [end]: id })}
          />
        ))}
      </Column>
      {!fixed && (
        <IconButton
          outlined
          icon="swap-vertical"
          tone="action"
          label={words.reverse}
          style={styles.reverse}
          onPress={() => onChange({ from: route.to, to: route.from })}
        />
      )}
    </Row>
  );
}

// Lowered by the height of a label, to sit midway between the two boxes.
const styles = StyleSheet.create({ reverse: { marginTop: 21 } });
