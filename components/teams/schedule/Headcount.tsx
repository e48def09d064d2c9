import BellRing from 'lucide-react-native/icons/bell-ring';
import { Button, Section, StatTiles, Text } from '../..';
import { answerLabels } from '../../../data/teams/schedule/records';
import type { EventView } from '../../../domain/teams/schedule/eventView';
import { countReplies, getRecentNudgeTime } from '../../../domain/teams/schedule/headcount';
import { isOpen } from '../../../domain/teams/schedule/involvement';
import { formatTime, localZone } from '../../../domain/timeLabels';
import { counted } from '../../../domain/words';

interface HeadcountProps {
  view: EventView;
  onSeeAnswers: () => void;
  onNudge: () => Promise<void>;
}

export function Headcount({ view, onSeeAnswers, onNudge }: HeadcountProps) {
  const { event, team, isStaff, now } = view;
  const { going, maybe, notGoing, unanswered } = countReplies(event, team.childIds);
  const waiting = unanswered > 0 && isOpen(event, now);
  const nudgedAt = getRecentNudgeTime(event, now);
  return (
    <Section title="Who’s coming" link={{ label: 'See everyone', onPress: onSeeAnswers }}>
      <StatTiles
        stats={[
          { label: answerLabels.going, value: String(going), highlighted: true },
          { label: answerLabels.maybe, value: String(maybe) },
          { label: answerLabels.notGoing, value: String(notGoing) },
        ]}
      />
      {waiting && (
        <Text variant="detail" color="secondary">
          {`${counted(unanswered, 'player has', 'players have')} not answered.`}
          {isStaff && nudgedAt && ` Nudged at ${formatTime(nudgedAt, localZone())}.`}
        </Text>
      )}
      {waiting && isStaff && !nudgedAt && (
        <Button
          label="Nudge their families"
          icon={BellRing}
          look="outline"
          small
          onPress={onNudge}
        />
      )}
    </Section>
  );
}
