import { View, type DimensionValue } from 'react-native';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { usePalette } from '@/mobile/hooks/useTheme';
import { Card } from './Card';
import { Column } from './Layout';

type Props = { width?: DimensionValue; height?: number; round?: number };

export function Skeleton({ width = '100%', height = 14, round = radius.tag }: Props) {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: round,
        opacity: 0.6,
        backgroundColor: usePalette().border,
      }}
    />
  );
}

/** Stands in for a list of cards while it loads. */
export function SkeletonCards({
  count = 3,
  pictureHeight,
}: {
  count?: number;
  pictureHeight?: number;
}) {
  return (
    <Column gap={space.md} accessible role="progressbar" aria-label={strings.common.loading}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          {pictureHeight ? <Skeleton height={pictureHeight} /> : null}
          <Skeleton width="60%" height={18} />
          <Skeleton width="85%" />
          <Skeleton width="35%" />
        </Card>
      ))}
    </Column>
  );
}
