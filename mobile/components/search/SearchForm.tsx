import type { ReactNode } from 'react';
import { space } from '@/mobile/constants/scales';
import { useOnline } from '@/mobile/hooks/useOnline';
import { Button } from '../Button';
import { DealNote } from '../home/DealNote';
import { Column } from '../Layout';
import { Screen } from '../Screen';

type Props = {
  action: string;
  /** The deal that was tapped to get here. */
  dealId?: string;
  onSearch: () => void;
  children: ReactNode;
};

export function SearchForm({ action, dealId, onSearch, children }: Props) {
  const online = useOnline();
  return (
    <Screen footer={<Button icon="search" label={action} disabled={!online} onPress={onSearch} />}>
      <Column gap={space.screen}>
        {dealId ? <DealNote dealId={dealId} /> : null}
        {children}
      </Column>
    </Screen>
  );
}
