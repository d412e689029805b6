import { useQuery } from '@tanstack/react-query';
import { Footer } from '@/mobile/components/Footer';
import { IconBadge } from '@/mobile/components/IconBadge';
import { Column, Row } from '@/mobile/components/Layout';
import { Text } from '@/mobile/components/Text';
import { useSignInStore } from '@/mobile/store/signIn';

type Sms = { to: string; text: string; at: number };

/** Shows, below the app, the text that the stand-in sender has for a traveler awaiting a code. */
export function SmsStrip({ standInsUrl }: { standInsUrl: string }) {
  const sent = useSignInStore((state) => state.sent);
  const { data: sms } = useQuery({
    queryKey: ['standInSms', sent],
    enabled: !!sent,
    queryFn: async () => {
      const all: Sms[] = await (await fetch(`${standInsUrl}/sms?since=0`)).json();
      return all.filter(({ to }) => to === sent?.phone).sort((a, b) => b.at - a.at)[0] ?? null;
    },
    refetchInterval: ({ state }) => (state.data ? false : 1000),
  });

  if (!sms) return null;
  return (
    <Footer>
      <Row gap={12} role="status" aria-label="Stand-in SMS">
        <IconBadge icon="chatbubble-ellipses" tone="gold" />
        <Column gap={2} grow>
          <Text variant="label" tone="gold">
            Stand-in SMS to {sms.to}
          </Text>
          <Text variant="small" testID="sms-text" selectable>
            {sms.text}
          </Text>
        </Column>
      </Row>
    </Footer>
  );
}
