import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { Banner, Button, Card, ListRow, Outcome, Screen, Text } from '../../../components';
import {
  ChildDataMenus,
  type ChildDataMenusProps,
} from '../../../components/account/ChildDataMenus';
import { CancelPlanButton } from '../../../components/money/CancelPlanButton';

interface SuspendedScreenProps extends ChildDataMenusProps {
  /** Undefined if the build has no operator email address. */
  contactEmail: string | undefined;
  onSendEmail: (address: string) => Promise<void>;
  /** Defined only for a pro with an active plan. */
  onCancelPlan: (() => Promise<void>) | undefined;
  onSignOut: () => Promise<void>;
}

/** Replaces the whole app. The user can still cancel a plan, and export or erase a child's data. */
export function SuspendedScreen(props: SuspendedScreenProps) {
  const { family, buildChildMenu, contactEmail, onSendEmail, onCancelPlan, onSignOut } = props;
  return (
    <Screen title="Pinnie" footer={<Button label="Sign out" look="outline" onPress={onSignOut} />}>
      <Outcome
        muted
        icon={CircleSlash}
        title="This account is suspended"
        message="Pinnie’s safety team suspended it after reviewing a report."
      />
      {contactEmail ? (
        <ListRow
          icon={Mail}
          title="Think this is a mistake?"
          detail={`Write to ${contactEmail}`}
          onPress={() => onSendEmail(contactEmail)}
        />
      ) : null}
      {onCancelPlan && <PlanCard onCancel={onCancelPlan} />}
      <ChildDataMenus family={family} buildChildMenu={buildChildMenu} />
    </Screen>
  );
}

function PlanCard({ onCancel }: { onCancel: () => Promise<void> }) {
  const [isCancelled, setIsCancelled] = useState(false);
  if (isCancelled) return <Banner message="Your plan will not renew." />;
  return (
    <Card fill="tint">
      <Text variant="detail" centered>
        A suspension doesn’t cancel your monthly plan.
      </Text>
      <CancelPlanButton
        message="You won’t be charged again."
        onCancel={() => onCancel().then(() => setIsCancelled(true))}
      />
    </Card>
  );
}
