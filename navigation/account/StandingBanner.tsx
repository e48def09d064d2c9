import { Banner } from '../../components';
import { standingExplanations } from '../../domain/account/standing';
import { useStanding } from '../../hooks/account/useStanding';
import { useAppNavigation } from '../useAppNavigation';

/** Explains why a pro cannot contact families. Renders nothing for anyone else. */
export function StandingBanner() {
  const { navigate } = useAppNavigation();
  const standing = useStanding();
  if (standing === null || standing === 'good') return null;
  const action =
    standing === 'lapsed'
      ? { label: 'See the plan', onPress: () => navigate('Subscription') }
      : { label: 'See my background check', onPress: () => navigate('Verification') };
  return <Banner tone="attention" message={standingExplanations[standing]} action={action} />;
}
