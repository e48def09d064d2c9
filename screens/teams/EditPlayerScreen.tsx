import { Banner, Screen, SubmitButton, useForm } from '../../components';
import { PlayerFormFields } from '../../components/teams/PlayerFormFields';
import { playerFields, type PlayerFields } from '../../data/teams/calls';
import type { RosterEntry } from '../../data/teams/records';

interface EditPlayerScreenProps {
  player: RosterEntry;
  onSave: (fields: PlayerFields) => Promise<void>;
}

export function EditPlayerScreen({ player, onSave }: EditPlayerScreenProps) {
  const { firstName, lastInitial, jersey } = player;
  const form = useForm(playerFields, { firstName, lastInitial, jersey }, onSave);
  const hasParent = player.childId !== null;
  return (
    <Screen title={`Edit ${firstName}`} footer={<SubmitButton form={form} label="Save" />}>
      <PlayerFormFields form={form} canEditFirstName={!hasParent} />
      {hasParent && <Banner message={`Only ${firstName}’s parent can change the first name.`} />}
    </Screen>
  );
}
