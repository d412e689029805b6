import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Package } from '@/domain/excursions/schema';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Row } from '../../Layout';
import { Touchable } from '../../Touchable';
import { Picture } from '../Picture';

const words = strings.excursions.detail;
const MAX_HEIGHT = 360;

/** Runs to the edges of a padded screen. Swipe it, or tap a thumbnail. */
export function Gallery({ item }: { item: Package }) {
  const styles = useStyles();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [shown, setShown] = useState(0);
  const images = item.images.length ? item.images : [null];
  const category = item.isExcursion ? item.category : undefined;

  return (
    <View
      style={styles.gallery}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {images.map((uri, index) => (
          <Picture
            key={index}
            uri={uri}
            category={category}
            label={words.picture(item.title, index + 1, images.length)}
            style={{ width, height: Math.min(width / 1.5, MAX_HEIGHT) }}
          />
        ))}
      </ScrollView>
      {images.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.thumbnails}>
          <Row gap={6}>
            {images.map((uri, index) => (
              <Touchable
                key={index}
                aria-label={words.showPicture(index + 1)}
                onPress={() => pager.current?.scrollTo({ x: index * width })}
                style={[styles.thumbnail, index === shown && styles.shown]}
              >
                <Picture uri={uri} category={category} style={styles.fill} />
              </Touchable>
            ))}
          </Row>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  gallery: { marginTop: -space.screen, marginHorizontal: -space.screen },
  thumbnails: { marginTop: -space.lg, marginHorizontal: space.screen },
  thumbnail: {
    width: 60,
    height: 46,
    borderWidth: 2,
    borderRadius: radius.input,
    borderColor: palette.screen,
  },
  shown: { borderColor: palette.action },
  fill: { flex: 1 },
}));
