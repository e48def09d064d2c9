import { watchPublishedListing } from '../../../api/calendar/home/publishedListing';
import { watchTally } from '../../../api/money/invoices';
import { Banner, Checklist, Section, StatTiles, type Stat } from '../../../components';
import { LoadFailureBanner } from '../../../components/calendar/home/LoadFailureBanner';
import type { ProRole } from '../../../data/account/records';
import { allLoaded } from '../../../data/loadable';
import type { Team } from '../../../data/teams/records';
import { standingOf, subStatusAt } from '../../../domain/account/standing';
import { listSetupSteps, type SetupStep } from '../../../domain/calendar/home/setupSteps';
import { formatCents } from '../../../domain/cents';
import { unique } from '../../../domain/lists';
import { getTrialDaysLeft, trialReminderDays } from '../../../domain/money/plan';
import { getTotals } from '../../../domain/money/tally';
import { counted } from '../../../domain/words';
import { usePro } from '../../../hooks/account/useAccount';
import { useHasAvailability } from '../../../hooks/booking/useHasAvailability';
import { useMyTeams } from '../../../hooks/teams/useMyTeams';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { StandingBanner } from '../../account/StandingBanner';
import { useAppNavigation } from '../../useAppNavigation';

/** The top of a pro's Home: their standing, then the remaining setup steps or their totals. */
export function ProOverview({ role }: { role: ProRole }) {
  const { pro } = usePro();
  const { navigate } = useAppNavigation();
  const now = useNow();
  const standing = standingOf(pro, now);
  const progress = allLoaded({
    teams: useMyTeams(),
    hasAvailability: useHasAvailability(),
    publishedListings: useLive(watchPublishedListing(pro.id)),
  });
  const planAction = { label: 'See your plan', onPress: () => navigate('Subscription') };

  if (standing === 'barred' || standing === 'lapsed') return <StandingBanner />;
  if (!progress.data) return <LoadFailureBanner sources={{ overview: progress }} />;

  const { teams, hasAvailability, publishedListings } = progress.data;
  const staffedTeams = teams.filter((team) => team.staffIds.includes(pro.id));
  const steps = listSetupSteps({
    role,
    verifyStatus: pro.verifyStatus,
    hasAvailability,
    hasPublishedListing: publishedListings.length > 0,
    hasTeam: staffedTeams.length > 0,
  });
  const daysLeft = getTrialDaysLeft(pro.trialEndsAt, now);
  const isTrialEnding = subStatusAt(pro, now) === 'trial' && daysLeft <= trialReminderDays;
  return (
    <>
      {isTrialEnding && (
        <Banner
          tone="attention"
          message={`Your free trial ends in ${counted(daysLeft, 'day')}.`}
          action={planAction}
        />
      )}
      {steps.every((step) => step.done) ? (
        <ProStats role={role} staffedTeams={staffedTeams} />
      ) : (
        <SetupChecklist steps={steps} />
      )}
    </>
  );
}

function SetupChecklist({ steps }: { steps: SetupStep[] }) {
  const { navigate } = useAppNavigation();
  const pressHandlers: Record<SetupStep['id'], () => void> = {
    profile: () => navigate('EditProfile'),
    verification: () => navigate('Verification'),
    availability: () => navigate('Availability'),
    listing: () => navigate('MyListings'),
    team: () => navigate('Tabs', { screen: 'Teams' }),
  };
  const remainingCount = steps.filter((step) => !step.done).length;
  return (
    <Section title={`${counted(remainingCount, 'step')} before families can book`}>
      <Checklist
        steps={steps.map(({ id, ...step }) => ({ ...step, onPress: pressHandlers[id] }))}
      />
    </Section>
  );
}

function ProStats({ role, staffedTeams }: { role: ProRole; staffedTeams: Team[] }) {
  const { pro } = usePro();
  const { navigate } = useAppNavigation();
  const now = useNow();
  const tally = useLive(watchTally(pro.id));
  if (tally.data === undefined) return <LoadFailureBanner sources={{ totals: tally }} />;

  const { collectedCents, outstandingCents, overdueCents } = getTotals(
    tally.data ?? {},
    pro.timeZone,
    now,
  );
  const openFinances = () => navigate('Finances');
  const playerStat: Stat = {
    label: 'Players',
    value: String(unique(staffedTeams.flatMap((team) => team.childIds)).length),
    note: counted(staffedTeams.length, 'team'),
    onPress: () => navigate('Tabs', { screen: 'Teams' }),
  };
  const ratingStat: Stat = {
    label: 'Rating',
    value: pro.ratingCount > 0 ? pro.ratingAvg.toFixed(1) : 'New',
    note: counted(pro.ratingCount, 'review'),
    onPress: () => navigate('Reviews', { proId: pro.id }),
  };
  return (
    <StatTiles
      stats={[
        role === 'coach' ? playerStat : ratingStat,
        { label: 'Collected', value: formatCents(collectedCents), onPress: openFinances },
        {
          label: 'Outstanding',
          value: formatCents(outstandingCents),
          note: overdueCents > 0 ? `${formatCents(overdueCents)} overdue` : undefined,
          highlighted: overdueCents > 0,
          onPress: openFinances,
        },
      ]}
    />
  );
}
