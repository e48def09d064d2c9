import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Button, Card, CheckField, Screen, SubmitButton, Text, useForm } from '../../components';
import { Points, type Point } from '../../components/family/Points';
import { loginConsentForm } from '../../data/family/calls';

interface LoginConsentScreenProps {
  firstName: string;
  email: string;
  onConsent: () => Promise<void>;
  onPrivacy: () => void;
}

/** COPPA's direct notice. Changing its text requires a new `noticeVersion`. */
const buildDirectNotice = (name: string): Point[] => [
  {
    icon: ClipboardList,
    title: 'What Pinnie collects',
    text: `${name}’s first name, birth year, sports and a random sign-in ID. If you turn on messaging, also the messages and photos that ${name} sends.`,
  },
  {
    icon: Eye,
    title: 'Who sees it',
    text: `Your family, and the teams and pros you choose. You’re in every conversation that ${name} is in.`,
  },
  {
    icon: ShieldCheck,
    title: 'What never happens',
    text: `No ads, no selling data, no location. ${name} can’t pay, book, search or reach an adult outside the team.`,
  },
  {
    icon: SlidersHorizontal,
    title: 'You stay in control',
    text: 'Every permission starts off. You can remove the login, or export or erase the data, at any time.',
  },
];

export function LoginConsentScreen({
  firstName,
  email,
  onConsent,
  onPrivacy,
}: LoginConsentScreenProps) {
  const form = useForm(loginConsentForm, { consented: false }, onConsent, {
    askBeforeLeaving: false,
  });
  return (
    <Screen
      title={`A login for ${firstName}`}
      footer={<SubmitButton form={form} label="Create login" />}
    >
      <Card fill="tint">
        <Points points={buildDirectNotice(firstName)} />
      </Card>
      <CheckField
        form={form}
        name="consented"
        label={`I’m ${firstName}’s parent or legal guardian, and I consent`}
      />
      <Text variant="detail" color="secondary" centered>
        We’ll email the sign-in code to {email}.
      </Text>
      <Button label="Read the privacy notice" look="link" onPress={onPrivacy} />
    </Screen>
  );
}
