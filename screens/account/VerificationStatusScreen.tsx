import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import {
  Banner,
  Button,
  Card,
  Checklist,
  Facts,
  Outcome,
  Screen,
  Section,
  Text,
} from '../../components';
import { verifyBadges } from '../../components/account/verifyBadges';
import type { ProProfile } from '../../data/account/records';
import { standingExplanations } from '../../domain/account/standing';

const outcomes = {
  pending: {
    icon: Hourglass,
    title: 'Your check is under way',
    message: standingExplanations.unverified,
  },
  clear: {
    icon: ShieldCheck,
    title: 'You’re verified',
    message: 'Your listings carry the verified badge.',
  },
  rejected: {
    icon: ShieldX,
    muted: true,
    title: 'Your check was not approved',
    message: 'Your listings are hidden, and you can’t work with families on Pinnie.',
  },
};

interface VerificationStatusScreenProps {
  status: keyof typeof outcomes;
  consent: ProProfile['checkConsent'];
  rejectionReason: string | null;
  isLapsed: boolean;
  onCorrectDetails: () => void;
  onOpenPlan: () => void;
  onContinue?: () => unknown;
}

export function VerificationStatusScreen(props: VerificationStatusScreenProps) {
  const { status, consent, rejectionReason, onContinue } = props;
  const done = status === 'clear';
  return (
    <Screen
      title="Verification"
      subtitle={verifyBadges[status].label}
      footer={onContinue && <Button label="Continue" onPress={onContinue} />}
    >
      <Outcome {...outcomes[status]} />
      {props.isLapsed && (
        <Banner
          tone="attention"
          message={standingExplanations.lapsed}
          action={{ label: 'See your plan', onPress: props.onOpenPlan }}
        />
      )}
      {status === 'rejected' ? (
        <>
          <Section title="The reason">
            <Card fill="tint">
              <Text>{rejectionReason}</Text>
            </Card>
          </Section>
          <Section title="If this is wrong">
            <Text color="secondary">
              Reply to the agency’s email within 60 days for a free copy of your report, and dispute
              anything inaccurate or incomplete with them. The agency did not make this decision.
              When it sends a corrected report, we review your check again.
            </Text>
          </Section>
        </>
      ) : (
        <Checklist
          steps={[
            { title: 'You authorized the check', done: true },
            {
              title: 'The agency reports to us',
              detail: done ? '' : 'Look out for their email.',
              done,
            },
            { title: 'Pinnie reviews the result', done },
          ]}
        />
      )}
      {status === 'pending' && consent && (
        <Section
          title="Your details"
          link={{ label: 'Correct my details', onPress: props.onCorrectDetails }}
        >
          <Facts rows={{ 'Legal name': consent.legalName, Email: consent.email }} />
        </Section>
      )}
    </Screen>
  );
}
