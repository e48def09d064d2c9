import type { ProRole, VerifyStatus } from '../../../data/account/records';

export interface SetupProgress {
  role: ProRole;
  verifyStatus: VerifyStatus;
  hasAvailability: boolean;
  hasPublishedListing: boolean;
  hasTeam: boolean;
}

export interface SetupStep {
  id: 'profile' | 'verification' | 'availability' | 'listing' | 'team';
  title: string;
  detail?: string;
  done: boolean;
}

const verificationDetails: Record<VerifyStatus, string | undefined> = {
  not_started: 'Families can book and message you once it’s clear.',
  pending: 'Submitted. We’ll tell you when the result is in.',
  clear: undefined,
  rejected: 'See the reason, and how to dispute it.',
};

/** Returns the steps that a pro of `progress.role` must complete before families can book them. */
export function listSetupSteps(progress: SetupProgress): SetupStep[] {
  const { role, verifyStatus, hasAvailability, hasPublishedListing, hasTeam } = progress;
  const steps: SetupStep[] = [
    { id: 'profile', title: 'Set up your profile', done: true },
    {
      id: 'verification',
      title: 'Pass the background check',
      detail: verificationDetails[verifyStatus],
      done: verifyStatus === 'clear',
    },
  ];
  if (role === 'trainer')
    steps.push({ id: 'availability', title: 'Add your weekly hours', done: hasAvailability });
  if (role === 'coach') {
    steps.push({
      id: 'team',
      title: 'Start a team or a program',
      done: hasTeam || hasPublishedListing,
    });
  } else {
    steps.push({
      id: 'listing',
      title: 'Show your listing in Discover',
      done: hasPublishedListing,
    });
  }
  return steps;
}
