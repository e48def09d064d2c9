import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceCard,
  List,
  Screen,
  Section,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../components';
import { JerseyTile } from '../../components/teams/JerseyTile';
import { toLoaded } from '../../data/loadable';
import { seasonFields, type SeasonFields } from '../../data/teams/calls';
import type { RosterEntry, Team } from '../../data/teams/records';
import { toggled } from '../../domain/lists';
import { formatGuardianNames } from '../../domain/teams/labels';
import { formatPlayerName } from '../../domain/teams/roster';
import { suggestNextSeasonName } from '../../domain/teams/season';

interface NewSeasonScreenProps {
  sourceTeam: Team;
  roster: RosterEntry[];
  now: Date;
  standingBanner: ReactNode;
  onSave: (fields: SeasonFields) => Promise<void>;
}

export function NewSeasonScreen(props: NewSeasonScreenProps) {
  const { sourceTeam, roster, now, standingBanner, onSave } = props;
  const allIds = roster.map(({ id }) => id);
  const season = suggestNextSeasonName(sourceTeam.season, now);
  const form = useForm(seasonFields, { name: sourceTeam.name, season, playerIds: allIds }, onSave);
  const selectedIds = useWatch({ control: form.control, name: 'playerIds' });
  const selectPlayers = (ids: string[]) => form.setValue('playerIds', ids, { shouldDirty: true });
  const selectionLink =
    selectedIds.length === 0
      ? { label: 'Select all', onPress: () => selectPlayers(allIds) }
      : { label: 'Select none', onPress: () => selectPlayers([]) };

  return (
    <Screen
      fixed
      title="New season"
      subtitle={`After ${sourceTeam.season}`}
      footer={<SubmitButton form={form} label="Start season" />}
    >
      <List
        state={toLoaded(roster)}
        header={
          <>
            {standingBanner}
            <TextField form={form} name="name" label="Team name" autoCapitalize="words" />
            <TextField form={form} name="season" label="Season" autoCapitalize="words" />
            {roster.length > 0 && (
              <Section title="Who is coming back?" link={selectionLink}>
                <Text variant="detail" color="secondary">
                  They keep their numbers, and their families are told. The schedule, invoices and
                  assistants start afresh.
                </Text>
              </Section>
            )}
          </>
        }
        renderItem={(player) => (
          <ChoiceCard
            role="checkbox"
            leading={<JerseyTile player={player} />}
            title={formatPlayerName(player)}
            detail={formatGuardianNames(player) || 'No parent yet'}
            selected={selectedIds.includes(player.id)}
            onPress={() => selectPlayers(toggled(selectedIds, player.id))}
          />
        )}
        empty={{
          icon: Users,
          title: 'No players to bring along',
          message: 'You can invite families once the new season has started.',
        }}
      />
    </Screen>
  );
}
