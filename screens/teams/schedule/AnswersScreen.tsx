import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Avatar,
  Badge,
  List,
  ListRow,
  optionsOf,
  Screen,
  Segmented,
  Sheet,
  Text,
  type BadgeProps,
} from '../../../components';
import { toLoaded } from '../../../data/loadable';
import { answerLabels, type Answer, type AnswerNote } from '../../../data/teams/schedule/records';
import { formatPlayerName } from '../../../domain/teams/roster';
import {
  getJoinedPlayers,
  type EventView,
  type JoinedPlayer,
} from '../../../domain/teams/schedule/eventView';
import {
  formatHeadcount,
  countReplies,
  replyLabels,
  getReply,
  type Reply,
} from '../../../domain/teams/schedule/headcount';
import { isOpen } from '../../../domain/teams/schedule/involvement';
import { formatEventTitle } from '../../../domain/teams/schedule/title';

interface AnswersScreenProps {
  view: EventView;
  /** Empty for anyone but the staff. */
  notes: AnswerNote[];
  onAnswer: (childId: string, answer: Answer) => Promise<void>;
}

const tones: Record<Reply, BadgeProps['tone']> = {
  going: 'live',
  maybe: 'finished',
  notGoing: 'problem',
  unanswered: 'waiting',
};

export function AnswersScreen({ view, notes, onAnswer }: AnswersScreenProps) {
  const { event, team, roster, isStaff, now } = view;
  const [chosen, setChosen] = useState<JoinedPlayer>();
  const close = () => setChosen(undefined);
  const players = Object.keys(replyLabels).flatMap((reply) =>
    getJoinedPlayers(roster).filter(({ childId }) => getReply(event, childId) === reply),
  );
  return (
    <Screen fixed title="Who’s coming" subtitle={formatEventTitle(event)}>
      <List
        state={toLoaded(players)}
        header={<Text variant="label">{formatHeadcount(countReplies(event, team.childIds))}</Text>}
        empty={{
          icon: Users,
          title: 'No families yet',
          message: 'Players show up here once their families join the team.',
        }}
        renderItem={(player) => {
          const reply = getReply(event, player.childId);
          const note = notes.find(({ childId }) => childId === player.childId);
          return (
            <ListRow
              leading={<Avatar name={formatPlayerName(player)} size={36} />}
              title={formatPlayerName(player)}
              trailing={<Badge label={replyLabels[reply]} tone={tones[reply]} />}
              onPress={isStaff && isOpen(event, now) ? () => setChosen(player) : undefined}
            >
              {note && (
                <Text variant="detail" color="secondary">
                  {note.text}
                </Text>
              )}
            </ListRow>
          );
        }}
      />
      {chosen && (
        <Sheet title={`Answer for ${chosen.firstName}`} onClose={close}>
          <Text color="secondary">For when the family has told you in person.</Text>
          <Segmented
            label="Answer"
            options={optionsOf(answerLabels)}
            value={event.answers[chosen.childId]}
            onChange={(answer) => onAnswer(chosen.childId, answer).then(close)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
