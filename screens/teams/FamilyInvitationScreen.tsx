import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Avatar, Banner, Button, ChoiceCard, Section, Text } from '../../components';
import { NewChildSheet } from '../../components/teams/NewChildSheet';
import type { Child } from '../../data/family/records';
import type { InvitationPreview, InvitedPlayer } from '../../data/teams/calls';
import type { NewChildFields } from '../../data/teams/forms';
import {
  hasSelection,
  suggestSelections,
  toggleSelection,
  type ChildSelection,
} from '../../domain/teams/childSelection';
import { formatPlayerName } from '../../domain/teams/roster';
import { listed } from '../../domain/words';
import { InvitationScreen } from './InvitationScreen';

interface FamilyInvitationScreenProps {
  preview: InvitationPreview;
  signedInEmail: string;
  ownChildren: Child[];
  now: Date;
  /** Resolves to the new child's id. */
  onAddChild: (fields: NewChildFields) => Promise<string>;
  onAccept: (selections: ChildSelection[]) => Promise<void>;
}

export function FamilyInvitationScreen(props: FamilyInvitationScreenProps) {
  const { preview, signedInEmail, ownChildren, now, onAddChild, onAccept } = props;
  const [selections, setSelections] = useState(() =>
    suggestSelections(preview.players, ownChildren),
  );
  const [newChild, setNewChild] = useState<{ player?: InvitedPlayer } | null>(null);
  const selectedPlayerIds = selections.map(({ playerId }) => playerId);

  const toggleChild = (selection: ChildSelection) =>
    setSelections((current) => toggleSelection(current, selection));

  async function saveNewChild(fields: NewChildFields) {
    toggleChild({ childId: await onAddChild(fields), playerId: newChild?.player?.id });
    setNewChild(null);
  }

  /** `player` is undefined when the invitation names nobody. */
  const renderPicker = (player?: InvitedPlayer) => (
    <Section
      key={player?.id}
      title={player ? `Who is ${formatPlayerName(player)}?` : 'Who is joining?'}
    >
      {ownChildren.map((child) => {
        const selection = { childId: child.id, playerId: player?.id };
        return (
          <ChoiceCard
            key={child.id}
            role="checkbox"
            leading={<Avatar name={child.firstName} />}
            title={child.firstName}
            detail={`Born in ${child.birthYear}`}
            selected={hasSelection(selections, selection)}
            onPress={() => toggleChild(selection)}
          />
        );
      })}
      {!(player && selectedPlayerIds.includes(player.id)) && (
        <Button
          label={player ? `Add ${player.firstName} to my family` : 'Add a child'}
          icon={Plus}
          look={ownChildren.length === 0 ? 'strong' : 'outline'}
          onPress={() => setNewChild({ player })}
        />
      )}
    </Section>
  );

  return (
    <InvitationScreen
      preview={preview}
      signedInEmail={signedInEmail}
      footer={
        <Button
          label="Join the team"
          disabled={selections.length === 0}
          onPress={() => onAccept(selections)}
        />
      }
    >
      {preview.alreadyJoined.length > 0 && (
        <Banner
          tone="attention"
          message={`Another parent has already added ${listed(preview.alreadyJoined)} to this team. Ask them to invite you as a guardian from their Family tab, and you’ll see the team too.`}
        />
      )}
      {preview.players.length > 0 ? preview.players.map(renderPicker) : renderPicker()}
      {ownChildren.length === 0 && preview.alreadyJoined.length === 0 && (
        <Text variant="detail" color="secondary">
          If another parent already has your child on Pinnie, ask them to invite you as a guardian
          instead.
        </Text>
      )}
      {newChild && (
        <NewChildSheet
          defaults={{
            firstName: newChild.player?.firstName ?? '',
            birthYear: newChild.player?.birthYear ?? undefined,
          }}
          now={now}
          onSave={saveNewChild}
          onClose={() => setNewChild(null)}
        />
      )}
    </InvitationScreen>
  );
}
