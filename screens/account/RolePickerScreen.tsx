import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Banner,
  Button,
  ChoiceCard,
  IconTile,
  Screen,
  Stack,
  Text,
  type Glyph,
} from '../../components';
import { adultRoles, roleLabels, type AdultRole } from '../../data/account/records';
import { trialDays } from '../../domain/account/standing';

interface RolePickerScreenProps {
  onPick: (role: AdultRole) => void;
  onSignOut: () => Promise<void>;
}

const descriptions: Record<AdultRole, { icon: Glyph; detail: string }> = {
  parent: { icon: Users, detail: 'Find programs, book sessions and keep up with your kids.' },
  coach: { icon: ClipboardList, detail: 'Run teams, tryouts, camps, leagues and tournaments.' },
  trainer: { icon: Dumbbell, detail: 'Fill your private and small-group sessions.' },
  media: { icon: Camera, detail: 'Show your work and get booked for games.' },
};

export function RolePickerScreen({ onPick, onSignOut }: RolePickerScreenProps) {
  const [picked, setPicked] = useState<AdultRole>();
  return (
    <Screen
      subtitle="Welcome to Pinnie"
      title="How will you use it?"
      footer={
        <Button label="Continue" disabled={!picked} onPress={() => picked && onPick(picked)} />
      }
    >
      <Text color="secondary">
        You can’t change this later. If you’re a parent who also coaches, trains or shoots games,
        pick that: you can add your own children too.
      </Text>
      <Stack gap="sm" role="radiogroup" aria-label="Your role">
        {adultRoles.map((role) => (
          <ChoiceCard
            key={role}
            role="radio"
            title={roleLabels[role]}
            detail={descriptions[role].detail}
            leading={<IconTile icon={descriptions[role].icon} accent={role === picked} />}
            selected={role === picked}
            onPress={() => setPicked(role)}
          />
        ))}
      </Stack>
      {picked && (
        <Banner
          message={
            picked === 'parent'
              ? 'Pinnie is free for families, always.'
              : `Free for ${trialDays} days, then one flat monthly plan with no commission.`
          }
        />
      )}
      <Button label="Sign out" look="link" onPress={onSignOut} />
    </Screen>
  );
}
