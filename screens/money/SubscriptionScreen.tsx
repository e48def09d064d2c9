import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Gift from 'lucide-react-native/icons/gift';
import {
  Badge,
  Banner,
  Button,
  Card,
  Icon,
  Outcome,
  Row,
  Screen,
  Text,
  useFeedback,
  type BadgeProps,
} from '../../components';
import { CancelPlanButton } from '../../components/money/CancelPlanButton';
import type { ProProfile, SubStatus } from '../../data/account/records';
import type { PlanTerm } from '../../data/money/calls';
import { standingExplanations, standingOf, subStatusAt } from '../../domain/account/standing';
import { formatPrice } from '../../domain/cents';
import { planPriceCents, getTrialDaysLeft } from '../../domain/money/plan';
import { dayIn } from '../../domain/time';
import { formatDay } from '../../domain/timeLabels';
import { counted } from '../../domain/words';

const price = `${formatPrice(planPriceCents)} a month`;

const badges: Record<SubStatus, BadgeProps> = {
  trial: { label: 'Trial', tone: 'waiting' },
  active: { label: 'Active', tone: 'live' },
  lapsed: { label: 'Lapsed', tone: 'problem' },
};

const benefits = [
  'No commission: you keep all that you charge',
  'Card fees are covered',
  'Listings, bookings, messages and invoices',
  'Cancel at any time',
];

interface SubscriptionScreenProps {
  pro: ProProfile;
  now: Date;
  term: PlanTerm | null;
  /** Absent where there is no subscription service. */
  actions?: Record<'subscribe' | 'restore' | 'cancel', () => Promise<void>>;
  /** Given during onboarding. */
  onContinue?: () => unknown;
}

function getPlanSummary({ pro, now, term }: SubscriptionScreenProps) {
  const formatDate = (instant: Date | string) => formatDay(dayIn(new Date(instant), pro.timeZone));
  switch (subStatusAt(pro, now)) {
    case 'trial':
      return {
        icon: Gift,
        title: `${counted(getTrialDaysLeft(pro.trialEndsAt, now), 'day')} left`,
        message: `Your free trial runs until ${formatDate(pro.trialEndsAt)}. You pay nothing unless you subscribe.`,
      };
    case 'active':
      return {
        icon: BadgeCheck,
        title: 'Your plan is active',
        message: term
          ? `It ${term.renews ? 'renews' : 'ends'} on ${formatDate(term.endsAt)}.`
          : 'Thank you for subscribing.',
      };
    case 'lapsed':
      return {
        icon: CirclePause,
        muted: true,
        title: pro.planEndsAt ? 'Your plan has ended' : 'Your trial has ended',
        message:
          'Your listings are hidden, and you can’t accept bookings or message families until you subscribe. Confirmed bookings stay.',
      };
  }
}

export function SubscriptionScreen(props: SubscriptionScreenProps) {
  const { pro, now, term, onContinue } = props;
  const { toast } = useFeedback();
  const status = subStatusAt(pro, now);
  const barred = standingOf(pro, now) === 'barred';
  const active = status === 'active';
  const { actions } = props;
  const canSubscribe = actions && !barred && (!active || term?.renews === false);
  const isContinuePrimary = Boolean(onContinue) && status !== 'lapsed';

  return (
    <Screen
      title="Subscription"
      footer={
        (canSubscribe || onContinue) && (
          <>
            {onContinue && (
              <Button
                look={isContinuePrimary ? 'primary' : 'outline'}
                label={status === 'trial' ? 'Continue with the free trial' : 'Continue'}
                onPress={onContinue}
              />
            )}
            {canSubscribe && (
              <Button
                look={isContinuePrimary ? 'outline' : 'primary'}
                label={active ? 'Turn renewal back on' : `Subscribe for ${price}`}
                onPress={actions.subscribe}
              />
            )}
          </>
        )
      }
    >
      <Outcome {...getPlanSummary(props)} />
      {barred && <Banner tone="attention" message={standingExplanations.barred} />}
      {!actions && <Banner message="Subscribing is not available yet." />}
      <Card fill="tint">
        <Row>
          <Text variant="figure" style={{ flex: 1 }}>
            {price}
          </Text>
          <Badge {...badges[status]} />
        </Row>
        {benefits.map((benefit) => (
          <Row key={benefit}>
            <Icon glyph={Check} />
            <Text variant="detail">{benefit}</Text>
          </Row>
        ))}
      </Card>
      {canSubscribe && !active && (
        <Button
          look="link"
          label="Restore a purchase"
          onPress={() => actions.restore().then(() => toast('Your plan is restored'))}
        />
      )}
      {actions && active && term?.renews !== false && (
        <CancelPlanButton
          message="It runs to the end of the month that you’ve paid for. Then your listings are hidden."
          onCancel={actions.cancel}
        />
      )}
    </Screen>
  );
}
