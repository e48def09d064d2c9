import { createURL } from 'expo-linking';
import Inbox from 'lucide-react-native/icons/inbox';
import { fetched } from '../../api/source';
import { Button, Card, EmptyState, ListRow, Loaded, Text } from '../../components';
import { useDevice } from '../../hooks/handedIn';
import { useLive } from '../../hooks/useLive';
import { devAction } from '../devAction';
import { appUrl } from '../project';
import { getPasswordResetCode, PasswordResetForm } from './PasswordResetForm';

// Mail links to the browser's address; on a phone the same path opens in the app.
const forThisDevice = (link: string) =>
  link.startsWith(appUrl) ? createURL(link.slice(appUrl.length)) : link;

export function Mailbox() {
  return (
    <Loaded state={useLive(fetched('mailbox', () => devAction('readMail')))}>
      {(mail) =>
        mail.length === 0 ? (
          <EmptyState
            icon={Inbox}
            title="No mail yet"
            message="Codes and invitations arrive here."
          />
        ) : (
          mail.map(({ to, subject, text }, index) => {
            const link = text.match(/https?:\/\/\S+/g)?.at(-1);
            return (
              <Card key={index}>
                <ListRow frame="bare" title={subject} detail={`To ${to}`} />
                <Text variant="detail" selectable>
                  {text}
                </Text>
                {link ? <LinkAction link={link} to={to} /> : null}
              </Card>
            );
          })
        )
      }
    </Loaded>
  );
}

function LinkAction({ link, to }: { link: string; to: string }) {
  const { otherApps } = useDevice();
  const resetCode = getPasswordResetCode(link);
  if (resetCode) return <PasswordResetForm code={resetCode} email={to} />;
  return <Button small label="Open the link" onPress={() => otherApps.open(forThisDevice(link))} />;
}
