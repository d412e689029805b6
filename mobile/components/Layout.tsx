import { View, type FlexAlignType, type ViewProps } from 'react-native';
import { space } from '@/mobile/constants/scales';

type ColumnProps = ViewProps & { gap?: number; grow?: boolean; align?: FlexAlignType };

export function Column({ gap = space.sm, grow, align, style, ...props }: ColumnProps) {
  return <View {...props} style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} />;
}

type RowProps = ColumnProps & { spread?: boolean; wrap?: boolean };

export function Row({ align = 'center', spread, wrap, style, ...props }: RowProps) {
  return (
    <Column
      {...props}
      align={align}
      style={[
        { flexDirection: 'row' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
