import { StyleSheet } from 'react-native';
import type { Category } from '@/domain/excursions/categories';
import { radius } from '@/mobile/constants/scales';
import { IconRow, type IconRowProps } from '../IconRow';
import { Picture } from './Picture';

export const THUMBNAIL = 48;

type Props = IconRowProps & { image: string | null; category?: Category };

/** A row led by a small picture. */
export function PictureRow({ image, category, ...row }: Props) {
  return (
    <IconRow
      {...row}
      leading={<Picture uri={image} category={category} style={styles.thumbnail} />}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radius.input },
});
