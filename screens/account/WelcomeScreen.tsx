import { StatusBar } from 'expo-status-bar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, FieldDrawing, Icon, Logo, Row, Stack, Text } from '../../components';
import { space, useTheme } from '../../theme';

interface WelcomeScreenProps {
  /** While another screen covers this one, the status bar is that screen's. */
  inFront: boolean;
  onSignUp: () => void;
  onSignIn: () => void;
  onChildSignIn: () => void;
}

const promises = [
  { icon: ShieldCheck, text: 'Background-checked coaches, trainers and media pros' },
  { icon: CalendarDays, text: 'One calendar for every child and every team' },
  { icon: HandCoins, text: 'Free for families, with no booking fees' },
];

export function WelcomeScreen({ inFront, onSignUp, onSignIn, onChildSignIn }: WelcomeScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {inFront && <StatusBar style="light" />}
      <Stack
        gap="xl"
        style={{
          flexGrow: 1,
          justifyContent: 'space-between',
          padding: space.xl,
          paddingTop: insets.top + space.xl,
          paddingBottom: space.xxl,
          backgroundColor: colors.hero,
        }}
      >
        <FieldDrawing sport="soccer" opacity={0.1} />
        <Row>
          <Logo size={56} />
          <Text variant="display" color="onHero" role="heading">
            Pinnie
          </Text>
        </Row>
        <Stack gap="lg">
          <Text variant="display" color="onHero">
            Find it, book it, and never miss a game.
          </Text>
          {promises.map(({ icon, text }) => (
            <Row key={text} gap="md">
              <Icon glyph={icon} size={20} color="accent" />
              <Text color="onHeroSecondary">{text}</Text>
            </Row>
          ))}
        </Stack>
      </Stack>
      <Stack gap="sm" style={{ padding: space.xl, paddingBottom: insets.bottom + space.lg }}>
        <Button label="Create an account" onPress={onSignUp} />
        <Button label="Sign in" look="outline" onPress={onSignIn} />
        <Button label="I’m a kid with a code" look="link" onPress={onChildSignIn} />
      </Stack>
    </ScrollView>
  );
}
