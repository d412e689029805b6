import { StyleSheet } from 'react-native';
import type { Tone } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Text } from './Text';

type Props = { icon: IconName; title: string; message?: string; tone?: Tone; action?: ButtonProps };

export function EmptyState({ icon, title, message, tone, action }: Props) {
  return (
    <Column align="center" gap={space.screen} style={styles.state}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Column gap={6} style={styles.words}>
        <Text variant="heading" role="heading" center>
          {title}
        </Text>
        {message ? (
          <Text tone="second" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.screen,
    paddingVertical: 32,
  },
  words: { width: '100%', maxWidth: 300 },
  action: { minWidth: 180 },
});
