import { ChoiceField, Facts, optionsOf, Screen, SubmitButton, useForm } from '../../components';
import { IdentityBand } from '../../components/account/IdentityBand';
import { verifyBadges } from '../../components/account/verifyBadges';
import { DecisionFields } from '../../components/admin/DecisionFields';
import { DecisionHistory } from '../../components/admin/DecisionHistory';
import type { ProProfile, User } from '../../data/account/records';
import {
  checkResultLabels,
  verificationDecision,
  type VerificationDecision,
} from '../../data/admin/calls';
import type { AdminDecision } from '../../data/admin/records';
import { listSports } from '../../data/sports';
import { formatWhen, localZone } from '../../domain/timeLabels';

interface VerificationReviewScreenProps {
  user: User;
  pro: ProProfile;
  /** Every admin decision about `user`, from any queue. */
  decisions: AdminDecision[];
  onDecide: (decision: VerificationDecision) => Promise<void>;
}

export function VerificationReviewScreen(props: VerificationReviewScreenProps) {
  const { user, pro, decisions, onDecide } = props;
  const form = useForm(verificationDecision, { reason: '' }, onDecide);
  const consent = pro.checkConsent;
  return (
    <Screen title="Review a check" footer={<SubmitButton form={form} label="Record decision" />}>
      <IdentityBand user={user} email={consent?.email ?? ''} />
      <Facts
        rows={{
          Status: verifyBadges[pro.verifyStatus].label,
          'Rejected because': pro.rejectionReason,
          'Legal name': consent?.legalName,
          Authorized: consent && formatWhen(consent.at, localZone()),
          'ZIP code': user.zip,
          Sports: listSports(pro.sports),
          About: pro.bio,
        }}
      />
      <DecisionHistory decisions={decisions.filter(({ queue }) => queue === 'verification')} />
      <ChoiceField
        form={form}
        name="checkResult"
        label="The agency’s result"
        options={optionsOf(checkResultLabels)}
      />
      <DecisionFields
        form={form}
        decisionHint="Rejecting ends all their work with families."
        reasonHint="A rejected pro reads this."
      />
    </Screen>
  );
}
