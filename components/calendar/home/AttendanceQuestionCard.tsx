import { Button, Card, ListRow, optionsOf, Row } from '../..';
import { answerLabels, type Answer } from '../../../data/teams/schedule/records';
import { formatEntryTime, joinLabels } from '../../../domain/calendar/entryLabels';
import type { AttendanceQuestion } from '../../../domain/calendar/home/attendanceQuestions';
import { KindTile } from '../KindTile';

interface AttendanceQuestionCardProps {
  question: AttendanceQuestion;
  today: string;
  onAnswer: (answer: Answer) => Promise<void>;
  onOpen: (path: string) => void;
}

export function AttendanceQuestionCard({
  question,
  today,
  onAnswer,
  onOpen,
}: AttendanceQuestionCardProps) {
  const { childName, entry } = question;
  const { item } = entry;
  return (
    <Card fill="wash">
      <ListRow
        frame="bare"
        leading={<KindTile kind={item.kind} />}
        title={`Is ${childName} going?`}
        detail={[joinLabels([item.title, item.teamName]), formatEntryTime(entry, today)]}
        onPress={() => onOpen(item.path)}
      />
      <Row>
        {optionsOf(answerLabels).map(({ value, label }) => (
          <Button
            key={value}
            small
            grow
            look="outline"
            label={label}
            name={`${label}: ${childName}, ${item.title}`}
            onPress={() => onAnswer(value)}
          />
        ))}
      </Row>
    </Card>
  );
}
