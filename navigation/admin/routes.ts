import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { AreaTabs, Routes } from '../types';
import type { AdminParams } from './params';
import { VerificationQueueRoute, VerificationReviewRoute } from './verificationRoutes';

export const adminRoutes: Routes<AdminParams> = {
  VerificationReview: { component: VerificationReviewRoute, audience: ['admin'] },
};

export const adminTabs = {
  Checks: { component: VerificationQueueRoute, icon: ShieldCheck, label: 'Verification' },
} satisfies AreaTabs;
