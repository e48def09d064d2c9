import { useState } from 'react';
import { call } from '../../api/call';
import { watchConsentCheck, watchConsentForms } from '../../api/family/consentChecks';
import { AwaitRecord, useFeedback } from '../../components';
import type { ConsentCheck } from '../../data/family/records';
import { useLive } from '../../hooks/useLive';
import { useLivePages } from '../../hooks/useLivePages';
import { ConsentQueueScreen } from '../../screens/family/ConsentQueueScreen';
import { ConsentReviewScreen } from '../../screens/family/ConsentReviewScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';

export function ConsentQueueRoute() {
  const { navigate } = useAppNavigation();
  const [status, setStatus] = useState<ConsentCheck['status']>('pending');
  return (
    <ConsentQueueScreen
      status={status}
      forms={useLivePages((count) => watchConsentForms(status, count))}
      onStatus={setStatus}
      onOpen={({ id }) => navigate('ConsentReview', { parentId: id })}
    />
  );
}

export function ConsentReviewRoute({ navigation, route }: RouteProps<'ConsentReview'>) {
  const { parentId } = route.params;
  const { toast } = useFeedback();
  return (
    <AwaitRecord title="Review a consent form" state={useLive(watchConsentCheck(parentId))}>
      {(check) => (
        <ConsentReviewScreen
          check={check}
          onDecide={async (decision) => {
            await call('decideConsentForm', { parentId, ...decision });
            toast('Decision recorded');
            navigation.goBack();
          }}
        />
      )}
    </AwaitRecord>
  );
}
