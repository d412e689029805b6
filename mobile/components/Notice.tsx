import { StyleSheet } from 'react-native';
import { tinted, type Accent } from '@/mobile/constants/palettes';
import { radius, space } from '@/mobile/constants/scales';
import { usePalette } from '@/mobile/hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS: Record<Accent, IconName> = {
  action: 'information-circle',
  gold: 'pricetag',
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
};

type Props = {
  message: string;
  title?: string;
  tone?: Accent;
  icon?: IconName;
  action?: ButtonProps;
};

export function Notice({ message, title, tone = 'action', icon = ICONS[tone], action }: Props) {
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      style={[styles.notice, tinted(usePalette()[tone])]}
    >
      <Icon name={icon} tone={tone} size={18} />
      <Column gap={space.xs} grow>
        {title ? (
          <Text variant="smallStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && <Button compact style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: radius.card, padding: space.md },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
