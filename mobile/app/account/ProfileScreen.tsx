import { useNavigation } from '@react-navigation/native';
import { GuestCard } from '@/mobile/components/account/GuestCard';
import { ProfileCard } from '@/mobile/components/account/ProfileCard';
import { SignOutRow } from '@/mobile/components/account/SignOutRow';
import { ThemeChooser } from '@/mobile/components/account/ThemeChooser';
import { IconRow } from '@/mobile/components/IconRow';
import { RowGroup } from '@/mobile/components/RowGroup';
import { Screen } from '@/mobile/components/Screen';
import { Section } from '@/mobile/components/Section';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';
import { useAccount } from '@/mobile/store/account';

export function ProfileScreen() {
  const { navigate } = useNavigation();
  const account = useAccount();
  const { profile: words, notifications, credits, deletion } = strings.account;

  return (
    <Screen>
      <Text variant="display" role="heading">
        {strings.common.tabs.profile}
      </Text>
      {account ? <ProfileCard onPress={() => navigate('YourDetails')} /> : <GuestCard />}

      {account && (
        <Section title={words.account}>
          <RowGroup>
            <IconRow
              icon="people"
              title={words.travelers}
              detail={words.travelersDetail}
              onPress={() => navigate('Travelers')}
            />
            <IconRow
              icon="card"
              title={words.cards}
              detail={words.cardsDetail}
              onPress={() => navigate('SavedCards')}
            />
            <IconRow
              icon="notifications"
              title={notifications.title}
              detail={words.notificationsDetail}
              onPress={() => navigate('Notifications')}
            />
          </RowGroup>
        </Section>
      )}

      <ThemeChooser />

      <Section title={words.help}>
        <RowGroup>
          <IconRow
            icon="chatbubbles"
            tone="good"
            title={strings.support.title}
            detail={words.supportDetail}
            onPress={() => navigate('Support')}
          />
          <IconRow
            icon="flag"
            tone="warning"
            title={words.report}
            onPress={() => navigate('NewTicket', { category: 'app_issue' })}
          />
          <IconRow
            icon="map"
            tone="second"
            title={credits.title}
            onPress={() => navigate('DataCredits')}
          />
        </RowGroup>
      </Section>

      {account && (
        <RowGroup>
          <SignOutRow />
          <IconRow
            icon="trash"
            tone="bad"
            title={deletion.title}
            onPress={() => navigate('DeleteAccount')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
