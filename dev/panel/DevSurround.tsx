import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Icon,
  optionsOf,
  Row,
  Segmented,
  Sheet,
  Stack,
  Tappable,
  Text,
  useFeedback,
} from '../../components';
import { touchTarget, useTheme } from '../../theme';
import { devAction } from '../devAction';
import { listenerPush } from '../standIns/messages/push';
import { BookingTools } from './BookingTools';
import { CalendarTools } from './CalendarTools';
import { Mailbox } from './Mailbox';
import { MoneyTools } from './MoneyTools';
import { TestLogins } from './TestLogins';

const pages = { logins: 'Test logins', mailbox: 'Mailbox', tools: 'Tools' };

/** A strip under the app that opens the dev panel. The app's own screens know nothing of it. */
export function DevSurround({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { toast } = useFeedback();
  const insets = useSafeAreaInsets();
  const [page, setPage] = useState<keyof typeof pages | null>(null);
  const close = () => setPage(null);
  return (
    <Stack grow gap="none" style={{ paddingBottom: insets.bottom, backgroundColor: colors.scrim }}>
      <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
      <Tappable aria-label="Dev panel" onPress={() => setPage('logins')}>
        <Row style={{ height: touchTarget, justifyContent: 'center' }}>
          <Icon glyph={Wrench} size={14} color="onHeroSecondary" />
          <Text variant="caption" color="onHeroSecondary">
            Dev panel
          </Text>
        </Row>
      </Tappable>
      {page && (
        <Sheet title="Dev panel" onClose={close}>
          <Segmented label="Page" options={optionsOf(pages)} value={page} onChange={setPage} />
          {page === 'logins' && <TestLogins onSignedIn={close} />}
          {page === 'mailbox' && <Mailbox />}
          {page === 'tools' && (
            <>
              <MoneyTools />
              <BookingTools />
              <CalendarTools />
              <Button look="tinted" label="Send a test notice" onPress={listenerPush.sendTest} />
              <Button
                look="tinted"
                label="Run the scheduled jobs now"
                onPress={() => devAction('runJobs').then(() => toast('The jobs ran'))}
              />
            </>
          )}
        </Sheet>
      )}
    </Stack>
  );
}
