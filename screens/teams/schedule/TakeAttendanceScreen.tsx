import CheckCheck from 'lucide-react-native/icons/check-check';
import Users from 'lucide-react-native/icons/users';
import {
  Banner,
  Button,
  List,
  optionsOf,
  Screen,
  Segmented,
  Stack,
  Text,
} from '../../../components';
import { mapLoadable, type Loadable } from '../../../data/loadable';
import type { RosterEntry } from '../../../data/teams/records';
import { answerLabels, markLabels } from '../../../data/teams/schedule/records';
import { formatPlayerName } from '../../../domain/teams/roster';
import type { MarksByPlayer } from '../../../domain/teams/schedule/attendance';
import { formatEventDays } from '../../../domain/teams/schedule/eventLabels';
import type { EventView } from '../../../domain/teams/schedule/eventView';
import { formatEventTitle } from '../../../domain/teams/schedule/title';
import { space } from '../../../theme';

interface TakeAttendanceScreenProps {
  view: Pick<EventView, 'event' | 'roster'>;
  marks: Loadable<MarksByPlayer>;
  /** False while `marks` is the stored copy, in which a marked player may look unmarked. */
  isFromServer: boolean;
  hasUnsavedMarks: boolean;
  /** Null unless the latest save failed. */
  saveError: string | null;
  onMark: (changes: MarksByPlayer) => Promise<void>;
  onRetry: () => Promise<void>;
}

export function TakeAttendanceScreen(props: TakeAttendanceScreenProps) {
  const { view, marks, hasUnsavedMarks, saveError, onMark, onRetry } = props;
  const { event, roster } = view;
  const unmarked = roster.filter(({ id }) => !marks.data?.[id]);
  const marked = roster.length - unmarked.length;

  function renderRow(player: RosterEntry) {
    const current = marks.data?.[player.id];
    const answer = player.childId ? event.answers[player.childId] : undefined;
    return (
      <Stack gap="xs" style={{ marginBottom: space.sm }}>
        <Text variant="strong">
          {formatPlayerName(player)}
          <Text variant="detail" color="secondary">
            {player.jersey && ` · #${player.jersey}`}
            {answer && ` · said ${answerLabels[answer].toLowerCase()}`}
          </Text>
        </Text>
        <Segmented
          label={formatPlayerName(player)}
          options={optionsOf(markLabels)}
          value={current}
          onChange={(mark) => onMark({ [player.id]: mark === current ? null : mark })}
        />
      </Stack>
    );
  }

  const footer = marks.data && roster.length > 0 && (
    <>
      {saveError !== null && (
        <Banner
          tone="error"
          message={`Not saved. ${saveError}`}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      <Text variant="label" color="secondary" centered role="status">
        {`${marked} of ${roster.length} marked`}
        {hasUnsavedMarks && saveError === null && ' · Saving…'}
        {!hasUnsavedMarks && marked > 0 && ' · Saved'}
      </Text>
      {props.isFromServer && unmarked.length > 0 && (
        <Button
          icon={CheckCheck}
          label={marked === 0 ? 'All present' : 'Everyone else is present'}
          onPress={() => onMark(Object.fromEntries(unmarked.map(({ id }) => [id, 'present'])))}
        />
      )}
    </>
  );

  return (
    <Screen
      fixed
      title="Attendance"
      subtitle={`${formatEventDays(event)} · ${formatEventTitle(event)}`}
      footer={footer}
    >
      <List
        state={mapLoadable(marks, () => roster)}
        renderItem={renderRow}
        empty={{ icon: Users, title: 'No players yet', message: 'Add players on the Roster tab.' }}
      />
    </Screen>
  );
}
