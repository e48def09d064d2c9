import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {
  Banner,
  Button,
  Card,
  optionsOf,
  Screen,
  Section,
  Stack,
  SwitchRow,
  Text,
} from '../../components';
import { Menu } from '../../components/Menu';
import {
  permissionLabels,
  type Child,
  type ChildPermission,
  type ConsentCheck,
} from '../../data/family/records';
import { codeLifetimeMinutes } from '../../domain/family/signInCode';
import { dayIn } from '../../domain/time';
import { formatDay, localZone } from '../../domain/timeLabels';

export type SentMail = 'code' | 'verificationLink';

interface ChildLoginScreenProps {
  child: Child;
  consentStatus: ConsentCheck['status'] | undefined;
  email: string;
  /** What this screen last mailed to `email`. */
  sentMail: SentMail | null;
  onPermission: (permission: ChildPermission, allowed: boolean) => unknown;
  onMailCode: () => Promise<void>;
  onEmailVerified: () => Promise<void>;
  onChangeEmail: () => void;
  onSignOutEverywhere: () => Promise<void>;
  onRemove: () => Promise<void>;
}

const permissionHints: Record<ChildPermission, string> = {
  calendar: 'Their own practices, games and sessions',
  announcements: 'What their coaches post to the team',
  msgTeammates: 'You can read every message',
  msgCoaches: 'Background-checked staff only, with you in the conversation',
  media: 'Photos and videos delivered for them',
};

const consentMessages: Partial<Record<ConsentCheck['status'], string>> = {
  pending: 'We’re reviewing your signed form. You can turn on messaging once it’s approved.',
  rejected: 'Your signed form wasn’t approved. Tap a messaging switch to see why and try again.',
};

export function ChildLoginScreen({
  child,
  consentStatus,
  email,
  sentMail,
  ...handlers
}: ChildLoginScreenProps) {
  const { firstName, permissions, consent } = child;
  const consentMessage = consentStatus && consentMessages[consentStatus];
  return (
    <Screen title={`${firstName}’s login`}>
      {child.loginSuspendedAt && (
        <Banner
          tone="error"
          message={`Pinnie’s safety team suspended this login after reviewing a report. ${firstName} can’t use it for now.`}
        />
      )}
      {sentMail === 'verificationLink' && (
        <Stack gap="xs">
          <Banner
            tone="attention"
            icon={Mail}
            message={`So that only you get ${firstName}’s code, first open the link we emailed to ${email}.`}
            action={{ label: 'I’ve opened it. Send the code', onPress: handlers.onEmailVerified }}
          />
          <Button label="That’s not my address" look="link" onPress={handlers.onChangeEmail} />
        </Stack>
      )}
      {sentMail === 'code' && (
        <Banner
          tone="attention"
          icon={MailCheck}
          message={`We emailed a code to ${email}. On ${firstName}’s device, open Pinnie and tap “I’m a kid with a code”.`}
        />
      )}
      <Section title="Permissions">
        <Card>
          {optionsOf(permissionLabels).map(({ value, label }) => (
            <SwitchRow
              key={value}
              label={label}
              hint={permissionHints[value]}
              value={permissions[value]}
              onChange={(allowed) => handlers.onPermission(value, allowed)}
            />
          ))}
        </Card>
        {consentMessage !== undefined && <Banner message={consentMessage} />}
      </Section>
      <Menu
        title="Signing in"
        items={[
          {
            icon: Mail,
            title: 'Email me a sign-in code',
            detail: `It works once, for ${codeLifetimeMinutes} minutes`,
            onPress: handlers.onMailCode,
          },
          {
            icon: LogOut,
            title: 'Sign out everywhere',
            detail: 'For a lost or borrowed device',
            onPress: handlers.onSignOutEverywhere,
          },
          { icon: UserRoundX, title: 'Remove login', danger: true, onPress: handlers.onRemove },
        ]}
      />
      {consent && (
        <Text variant="caption" color="secondary" centered>
          You consented to this login on {formatDay(dayIn(consent.at, localZone()), 'withYear')}.
        </Text>
      )}
    </Screen>
  );
}
