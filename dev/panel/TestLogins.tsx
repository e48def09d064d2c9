import { signInWithCustomToken } from 'firebase/auth';
import { signOut } from '../../api/account/signIn';
import { connection } from '../../api/connection';
import { Avatar, ListRow, Stack } from '../../components';
import { devAction } from '../devAction';
import { testLogins } from '../town/cast';

export function TestLogins({ onSignedIn }: { onSignedIn: () => void }) {
  async function signInAs(id: string) {
    const token = await devAction('tokenFor', id);
    await signOut();
    await signInWithCustomToken(connection().auth, token);
    onSignedIn();
  }
  return (
    <Stack gap="none">
      {testLogins.map(({ id, name, about }) => (
        <ListRow
          key={id}
          frame="ruled"
          leading={<Avatar name={name} size={36} />}
          title={name}
          detail={about}
          onPress={() => signInAs(id)}
        />
      ))}
    </Stack>
  );
}
