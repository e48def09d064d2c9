import { useState } from 'react';
import { decisionsAbout } from '../../api/admin/reports';
import { prosByStatus, proUnderReview, userUnderReview } from '../../api/admin/verification';
import { call } from '../../api/call';
import { AwaitRecord, useFeedback } from '../../components';
import type { User, VerifyStatus } from '../../data/account/records';
import type { VerificationDecision } from '../../data/admin/calls';
import { allLoaded, mapLoadable } from '../../data/loadable';
import { barringEffects } from '../../domain/account/standing';
import { useLive } from '../../hooks/useLive';
import { useLivePages } from '../../hooks/useLivePages';
import { VerificationQueueScreen } from '../../screens/admin/VerificationQueueScreen';
import { VerificationReviewScreen } from '../../screens/admin/VerificationReviewScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';

export function VerificationQueueRoute() {
  const { navigate } = useAppNavigation();
  const [status, setStatus] = useState<VerifyStatus>('pending');
  return (
    <VerificationQueueScreen
      status={status}
      pros={useLivePages((count) => prosByStatus(status, count))}
      onStatus={setStatus}
      onOpen={({ id }) => navigate('VerificationReview', { proId: id })}
    />
  );
}

export function VerificationReviewRoute({ navigation, route }: RouteProps<'VerificationReview'>) {
  const { proId } = route.params;
  const { confirm, toast } = useFeedback();
  const state = mapLoadable(
    allLoaded({
      user: useLive(userUnderReview(proId)),
      pro: useLive(proUnderReview(proId)),
      decisions: useLive(decisionsAbout(proId)),
    }),
    ({ user, pro, decisions }) => user && pro && { user, pro, decisions },
  );

  async function recordDecision({ name }: User, decision: VerificationDecision) {
    if (decision.decision === 'reject') {
      const isConfirmed = await confirm({
        title: `Reject ${name}?`,
        message: barringEffects,
        confirmLabel: 'Yes, reject',
        danger: true,
      });
      if (!isConfirmed) return;
    }
    await call('decideVerification', { proId, ...decision });
    toast('Decision recorded');
    navigation.goBack();
  }

  return (
    <AwaitRecord title="Review a check" state={state}>
      {(subject) => (
        <VerificationReviewScreen
          {...subject}
          onDecide={(decision) => recordDecision(subject.user, decision)}
        />
      )}
    </AwaitRecord>
  );
}
