import { DATA_CHANGES, DATA_CREDITS } from '@/domain/places/credits';
import { Icon } from '@/mobile/components/Icon';
import { IconRow } from '@/mobile/components/IconRow';
import { RowGroup } from '@/mobile/components/RowGroup';
import { Screen } from '@/mobile/components/Screen';
import { Section } from '@/mobile/components/Section';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';
import { usePhone } from '@/mobile/hooks/usePhone';
import { showError } from '@/mobile/store/toast';

export function DataCreditsScreen() {
  const words = strings.account.credits;
  const { openLink } = usePhone();
  const linkTo = (url: string) => ({
    role: 'link' as const,
    trailing: <Icon name="open-outline" tone="action" size={18} />,
    onPress: () => openLink(url).catch(showError),
  });

  return (
    <Screen>
      <Text tone="second">{words.intro}</Text>
      {DATA_CREDITS.map(({ subject, source, url, licence, licenceUrl }) => (
        <Section key={source} title={subject}>
          <RowGroup>
            <IconRow title={source} {...linkTo(url)} />
            <IconRow title={licence} detail={words.licence} {...linkTo(licenceUrl)} />
          </RowGroup>
        </Section>
      ))}
      <Text variant="small" tone="quiet">
        {DATA_CHANGES}
      </Text>
    </Screen>
  );
}
