import { useState } from 'react';
import { View } from 'react-native';
import { Inbox } from '@/mobile/components/account/Inbox';
import { NoticeChannels } from '@/mobile/components/account/NoticeChannels';
import { HeadlineTabs } from '@/mobile/components/HeadlineTabs';
import { Screen } from '@/mobile/components/Screen';
import { SignInPrompt } from '@/mobile/components/SignInPrompt';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useAccount } from '@/mobile/store/account';

const TABS = (['inbox', 'preferences'] as const).map((value) => ({
  value,
  label: strings.account.notifications[value],
}));

export function NotificationsScreen() {
  const account = useAccount();
  const [tab, setTab] = useState<'inbox' | 'preferences'>('inbox');
  if (!account) return <SignInPrompt icon="notifications" title={strings.account.signInFirst} />;
  return (
    <Screen scroll={false}>
      <View style={{ paddingHorizontal: space.screen, paddingTop: space.md }}>
        <HeadlineTabs options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'inbox' ? <Inbox /> : <NoticeChannels />}
    </Screen>
  );
}
