import { fullName } from '@/domain/names';
import type { TravelerProfile } from '@/domain/travelers';
import { Chip, ChipRow } from '@/mobile/components/Chip';
import { strings } from '@/mobile/constants/strings';

type Props = {
  profiles: TravelerProfile[];
  chosen: TravelerProfile | undefined;
  onChoose: (profile: TravelerProfile | undefined) => void;
};

/** The saved travelers who fit a place in the booking, and a way to start from nothing. */
export function SavedTravelerChips({ profiles, chosen, onChoose }: Props) {
  if (!profiles.length) return null;
  const chip = (label: string, profile?: TravelerProfile) => (
    <Chip
      key={profile?.id}
      role="radio"
      label={label}
      icon={profile ? undefined : 'add'}
      selected={profile === chosen}
      onPress={() => profile !== chosen && onChoose(profile)}
    />
  );
  return (
    <ChipRow wrap>
      {profiles.map((profile) => chip(fullName(profile), profile))}
      {chip(strings.travelers.atReview.someoneNew)}
    </ChipRow>
  );
}
