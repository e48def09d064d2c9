import { useIsFocused } from '@react-navigation/native';
import { sendPasswordReset, signIn, signUp } from '../../api/account/signIn';
import { ForgotPasswordScreen } from '../../screens/account/ForgotPasswordScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SignUpScreen } from '../../screens/account/SignUpScreen';
import { WelcomeScreen } from '../../screens/account/WelcomeScreen';
import type { RouteProps } from '../types';

export function WelcomeRoute({ navigation }: RouteProps<'Welcome'>) {
  return (
    <WelcomeScreen
      inFront={useIsFocused()}
      onSignUp={() => navigation.navigate('SignUp')}
      onSignIn={() => navigation.navigate('SignIn')}
      onChildSignIn={() => navigation.navigate('ChildSignIn')}
    />
  );
}

export function SignUpRoute({ navigation, route }: RouteProps<'SignUp'>) {
  return (
    <SignUpScreen
      email={route.params?.email}
      onSubmit={signUp}
      onSignIn={() => navigation.replace('SignIn', route.params)}
      onPrivacy={() => navigation.navigate('PrivacyNotice')}
    />
  );
}

export function SignInRoute({ navigation, route }: RouteProps<'SignIn'>) {
  return (
    <SignInScreen
      email={route.params?.email}
      onSubmit={signIn}
      onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
    />
  );
}

export function ForgotPasswordRoute({ navigation, route }: RouteProps<'ForgotPassword'>) {
  return (
    <ForgotPasswordScreen
      email={route.params?.email}
      onSubmit={sendPasswordReset}
      onDone={navigation.goBack}
    />
  );
}
