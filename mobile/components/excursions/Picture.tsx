import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Category } from '@/domain/excursions/categories';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { CategoryScene } from './CategoryScene';

type Props = {
  uri: string | null;
  category?: Category;
  /** Left out where the text beside the picture already says what it is. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** An editor's picture, or a scene for the category where there is none or it fails to load. */
export function Picture({ uri, category = 'nature', label = '', style }: Props) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={uri}
          accessibilityLabel={label}
          accessible={!!label}
          contentFit="cover"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CategoryScene category={category} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { overflow: 'hidden', backgroundColor: palette.inset },
}));
