import { useState } from 'react';
import { refreshIdToken, sendVerificationLink } from '../../api/account/privacy/email';
import { call } from '../../api/call';
import { watchConsentCheck } from '../../api/family/consentChecks';
import { newId } from '../../api/store';
import { AwaitRecord, useFeedback } from '../../components';
import type { Child, ChildPermission } from '../../data/family/records';
import { isRefusal } from '../../data/refusal';
import { useAccount } from '../../hooks/account/useAccount';
import { useChild } from '../../hooks/family/useChild';
import { useLive } from '../../hooks/useLive';
import { ChildLoginScreen, type SentMail } from '../../screens/family/ChildLoginScreen';
import { LoginConsentScreen } from '../../screens/family/LoginConsentScreen';
import type { RouteProps } from '../types';

/** Asks for consent while the child has no login, and manages the login once there is one. */
export function ChildLoginRoute({ navigation, route }: RouteProps<'ChildLogin'>) {
  const { childId } = route.params;
  const { user, email } = useAccount();
  const { confirm, toast, showFailure } = useFeedback();
  const check = useLive(watchConsentCheck(user.id)).data;
  const [sentMail, setSentMail] = useState<SentMail | null>(null);

  async function mailCode() {
    await refreshIdToken();
    await call('mailChildCode', { childId, requestId: newId() });
    setSentMail('code');
    toast('Code sent');
  }

  async function mailCodeOrVerificationLink() {
    try {
      await mailCode();
    } catch (error) {
      if (!isRefusal(error, 'email-unverified')) throw error;
      await sendVerificationLink();
      setSentMail('verificationLink');
      toast('Link sent');
    }
  }

  async function setPermission(permission: ChildPermission, allowed: boolean) {
    try {
      await call('setChildPermission', { childId, permission, allowed });
    } catch (error) {
      if (!isRefusal(error, 'consent-needed')) throw error;
      navigation.navigate('ConfirmConsent', { childId, permission });
    }
  }

  async function signOutEverywhere({ firstName, loginUserId }: Child) {
    const confirmed = await confirm({
      title: `Sign ${firstName} out everywhere?`,
      message: `Every device is signed out right away. ${firstName} keeps the same permissions, and needs a new code to get back in.`,
      confirmLabel: `Sign ${firstName} out`,
    });
    if (!confirmed || !loginUserId) return;
    await call('signOutChild', { childId, loginUserId });
    setSentMail(null);
    toast(`${firstName} is signed out everywhere`);
  }

  async function removeLogin({ firstName }: Child) {
    const confirmed = await confirm({
      title: `Remove ${firstName}’s login?`,
      message: `This withdraws your consent and signs ${firstName} out everywhere. The profile, teams and bookings stay.`,
      confirmLabel: 'Remove the login',
      danger: true,
    });
    if (!confirmed) return;
    await call('removeChildLogin', { childId });
    toast('Login removed');
    navigation.goBack();
  }

  async function createLogin() {
    await call('createChildLogin', { childId, consented: true });
    // The consent form has unmounted by now, so a failure is shown as a toast.
    await mailCodeOrVerificationLink().catch(showFailure);
  }

  return (
    <AwaitRecord title="Child login" state={useChild(childId)}>
      {(child) =>
        child.loginUserId ? (
          <ChildLoginScreen
            child={child}
            consentStatus={check?.status}
            email={email}
            sentMail={sentMail}
            onPermission={setPermission}
            onMailCode={mailCodeOrVerificationLink}
            onEmailVerified={mailCode}
            onChangeEmail={() => navigation.navigate('ChangeEmail')}
            onSignOutEverywhere={() => signOutEverywhere(child)}
            onRemove={() => removeLogin(child)}
          />
        ) : (
          <LoginConsentScreen
            firstName={child.firstName}
            email={email}
            onConsent={createLogin}
            onPrivacy={() => navigation.navigate('PrivacyNotice')}
          />
        )
      }
    </AwaitRecord>
  );
}
