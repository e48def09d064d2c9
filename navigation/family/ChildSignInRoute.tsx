import { signInWithCode } from '../../api/family/childSignIn';
import { ChildSignInScreen } from '../../screens/family/ChildSignInScreen';

export function ChildSignInRoute() {
  return <ChildSignInScreen onSubmit={signInWithCode} />;
}
