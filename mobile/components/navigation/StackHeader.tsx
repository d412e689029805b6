import type { StackHeaderProps } from '@react-navigation/stack';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { OfflineBanner } from '../OfflineBanner';
import { Text } from '../Text';

export function StackHeader({ navigation, options }: StackHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.header, { paddingTop: top }]}>
        <Row gap={space.xs} style={styles.bar}>
          <IconButton icon="chevron-back" label={strings.common.back} onPress={navigation.goBack} />
          <Text variant="heading" role="heading" grow numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {options.title}
          </Text>
          {options.headerRight?.({ canGoBack: true })}
        </Row>
      </View>
      <OfflineBanner />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { borderBottomWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  bar: { minHeight: 54, paddingLeft: space.xs, paddingRight: space.sm },
}));
