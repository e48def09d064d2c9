import { useState } from 'react';
import { decisionsAbout, reportById, reportsByStatus } from '../../../api/admin/reports';
import { userUnderReview } from '../../../api/admin/verification';
import { call } from '../../../api/call';
import { AwaitRecord, useFeedback } from '../../../components';
import { isProRole } from '../../../data/account/records';
import type { ReportDecision } from '../../../data/admin/reports/calls';
import type { Report } from '../../../data/admin/reports/records';
import { barringEffects } from '../../../domain/account/standing';
import { useAccount } from '../../../hooks/account/useAccount';
import { useDevice } from '../../../hooks/handedIn';
import { useDraftId } from '../../../hooks/useDraftId';
import { useLive } from '../../../hooks/useLive';
import { useLivePages } from '../../../hooks/useLivePages';
import { ReportQueueScreen } from '../../../screens/admin/reports/ReportQueueScreen';
import { ReportReviewScreen } from '../../../screens/admin/reports/ReportReviewScreen';
import { ReportScreen } from '../../../screens/admin/reports/ReportScreen';
import type { RouteProps } from '../../types';
import { useAppNavigation } from '../../useAppNavigation';

export function ReportRoute({ navigation, route: { params } }: RouteProps<'Report'>) {
  const reportId = useDraftId();
  return (
    <ReportScreen
      kind={params.kind}
      fromChild={useAccount().user.role === 'child'}
      onSubmit={(fields) => call('submitReport', { reportId, ...params, ...fields })}
      onDone={navigation.goBack}
    />
  );
}

export function ReportQueueRoute() {
  const { navigate } = useAppNavigation();
  const [status, setStatus] = useState<Report['status']>('open');
  return (
    <ReportQueueScreen
      status={status}
      reports={useLivePages((count) => reportsByStatus(status, count))}
      onStatus={setStatus}
      onOpen={({ id }) => navigate('ReportReview', { reportId: id })}
    />
  );
}

export function ReportReviewRoute({ navigation, route }: RouteProps<'ReportReview'>) {
  const { reportId } = route.params;
  const { confirm, toast } = useFeedback();
  const { otherApps } = useDevice();
  const state = useLive(reportById(reportId));
  const accused = useLive(state.data ? userUnderReview(state.data.accusedId) : null).data;
  const decisions = useLive(decisionsAbout(reportId)).data ?? [];

  async function recordDecision({ accusedName }: Report, decision: ReportDecision) {
    if (decision.outcome === 'suspended') {
      const isConfirmed = await confirm({
        title: `Suspend ${accusedName}?`,
        message:
          accused && !isProRole(accused.role)
            ? 'They lose access until you lift the suspension. Their upcoming rides and duties are cancelled.'
            : barringEffects,
        confirmLabel: 'Yes, suspend',
        danger: true,
      });
      if (!isConfirmed) return;
    }
    await call('decideReport', { reportId, ...decision });
    toast('Decision recorded');
    navigation.goBack();
  }

  return (
    <AwaitRecord title="Review a report" state={state}>
      {(report) => (
        <ReportReviewScreen
          report={report}
          decisions={decisions}
          onOpenFile={otherApps.open}
          onLiftSuspension={
            accused?.suspendedAt ? () => call('liftSuspension', { userId: accused.id }) : undefined
          }
          onDecide={(decision) => recordDecision(report, decision)}
        />
      )}
    </AwaitRecord>
  );
}
