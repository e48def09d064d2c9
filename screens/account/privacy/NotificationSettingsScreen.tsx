import { Button, Card, optionsOf, Screen, SwitchRow, Text } from '../../../components';
import { noticeTopicLabels, type NoticeTopic } from '../../../data/account/records';

interface NotificationSettingsScreenProps {
  muted: NoticeTopic[];
  onChange: (topic: NoticeTopic, enabled: boolean) => Promise<void>;
  /** Undefined without a PushService. */
  onSendTest?: () => unknown;
}

const hints: Record<NoticeTopic, string> = {
  messages: 'New messages in your conversations',
  bookings: 'Requests, confirmations, cancellations and reviews',
  teams: 'Schedule changes, rosters and sign-ups',
  payments: 'New invoices, payments and refunds',
  reminders: 'What’s coming up or waiting for your answer',
};

export function NotificationSettingsScreen({
  muted,
  onChange,
  onSendTest,
}: NotificationSettingsScreenProps) {
  return (
    <Screen title="Notifications">
      <Card>
        {optionsOf(noticeTopicLabels).map(({ value, label }) => (
          <SwitchRow
            key={value}
            label={label}
            hint={hints[value]}
            value={!muted.includes(value)}
            onChange={(enabled) => onChange(value, enabled)}
          />
        ))}
      </Card>
      <Text variant="detail" color="secondary">
        Notices about your account, such as a new guardian or a safety decision, always reach you.
      </Text>
      {onSendTest && <Button label="Send a test notice" look="tinted" onPress={onSendTest} />}
    </Screen>
  );
}
