import type { StyleProp, ViewStyle } from 'react-native';
import { strings } from '@/mobile/constants/strings';
import { useSaved } from '@/mobile/hooks/excursions/useSaved';
import { IconButton } from '../IconButton';

const words = strings.excursions.saved;

type Props = { id: string; title: string; style?: StyleProp<ViewStyle> };

export function SaveButton({ id, title, style }: Props) {
  const { savedIds, setSaved } = useSaved();
  const saved = savedIds.includes(id);
  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      tone={saved ? 'bad' : 'text'}
      label={saved ? words.unsave(title) : words.save(title)}
      onPress={() => setSaved([id], !saved)}
      style={style}
    />
  );
}
