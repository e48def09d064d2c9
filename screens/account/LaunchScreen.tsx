import { Button, LoadStatus, Logo, Stack } from '../../components';
import type { Loadable } from '../../data/loadable';
import { space, useTheme } from '../../theme';

interface LaunchScreenProps {
  account?: Loadable<unknown>;
  onSignOut: () => Promise<void>;
}

/** Shown while the saved sign-in and its profile are read. */
export function LaunchScreen({ account, onSignOut }: LaunchScreenProps) {
  const { colors } = useTheme();
  return (
    <Stack
      grow
      gap="xl"
      style={{ justifyContent: 'center', padding: space.xl, backgroundColor: colors.background }}
    >
      <Stack style={{ alignItems: 'center' }}>
        <Logo size={96} />
      </Stack>
      {account && <LoadStatus state={account} />}
      {account?.error ? <Button label="Sign out" look="link" onPress={onSignOut} /> : null}
    </Stack>
  );
}
