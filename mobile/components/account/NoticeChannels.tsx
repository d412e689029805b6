import { useNavigation } from '@react-navigation/native';
import { strings } from '@/mobile/constants/strings';
import { useUpdateUser, useUser } from '@/mobile/hooks/account/useUser';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';
import { QueryState } from '../QueryState';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';

const CHANNELS = [
  { channel: 'mail', icon: 'mail' },
  { channel: 'sms', icon: 'chatbubble' },
  { channel: 'reminders', icon: 'alarm' },
] as const;

export function NoticeChannels() {
  const words = strings.account.notifications;
  const { navigate } = useNavigation();
  const query = useUser();
  const update = useUpdateUser();
  // A switch moves at once, and moves back if the save fails.
  const saving = update.isPending ? update.variables.preferences : undefined;

  return (
    <Screen>
      <QueryState query={query}>
        {({ email, preferences: saved }) => {
          const preferences = saving ?? saved;
          return (
            <>
              <RowGroup>
                {CHANNELS.map(({ channel, icon }) => (
                  <SwitchRow
                    key={channel}
                    icon={icon}
                    {...words.channels[channel]}
                    value={preferences[channel]}
                    onChange={(on) =>
                      update.mutate({ preferences: { ...preferences, [channel]: on } })
                    }
                  />
                ))}
              </RowGroup>
              <ErrorNotice error={update.error} />
              <Text variant="small" tone="quiet">
                {words.alwaysInInbox}
              </Text>
              {preferences.mail && !email && (
                <Notice
                  message={words.noEmail}
                  action={{ label: words.addEmail, onPress: () => navigate('YourDetails') }}
                />
              )}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
