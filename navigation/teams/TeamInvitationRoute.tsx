import { useRef } from 'react';
import { call } from '../../api/call';
import { newId } from '../../api/store';
import { loadInvitationPreview } from '../../api/teams/invitations';
import { AwaitRecord, useFeedback } from '../../components';
import type { ChildFields } from '../../data/family/calls';
import type { Child } from '../../data/family/records';
import type { InvitationPreview } from '../../data/teams/calls';
import type { ChildSelection } from '../../domain/teams/childSelection';
import { useAccount } from '../../hooks/account/useAccount';
import { useStanding } from '../../hooks/account/useStanding';
import { useChildren } from '../../hooks/family/useChildren';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { AssistantInvitationScreen } from '../../screens/teams/AssistantInvitationScreen';
import { ClosedInvitationScreen } from '../../screens/teams/ClosedInvitationScreen';
import { FamilyInvitationScreen } from '../../screens/teams/FamilyInvitationScreen';
import { SignedOutInvitationScreen } from '../../screens/teams/SignedOutInvitationScreen';
import { useIdentity } from '../../stores/identity';
import type { RouteProps } from '../types';
import { StandingBanner } from '../account/StandingBanner';

export function TeamInvitationRoute({ navigation, route }: RouteProps<'TeamInvitation'>) {
  const { token } = route.params;
  const { toast } = useFeedback();
  const isSignedIn = useIdentity((state) => Boolean(state.identity));

  async function acceptInvitation(children: ChildSelection[]) {
    const { teamId } = await call('acceptInvitation', { token, children });
    toast('Welcome to the team');
    navigation.replace('Team', { teamId });
  }

  return (
    <AwaitRecord title="Invitation" state={useLive(loadInvitationPreview(token))}>
      {(result) => {
        if (result.preview === null) {
          return (
            <ClosedInvitationScreen explanation={result.explanation} onClose={navigation.goBack} />
          );
        }
        const { preview } = result;
        if (!isSignedIn) {
          return (
            <SignedOutInvitationScreen
              preview={preview}
              onSignUp={() => navigation.navigate('SignUp', { email: preview.email })}
              onSignIn={() => navigation.navigate('SignIn', { email: preview.email })}
            />
          );
        }
        const Acceptance = preview.role === 'family' ? FamilyAcceptance : AssistantAcceptance;
        return <Acceptance preview={preview} onAccept={acceptInvitation} />;
      }}
    </AwaitRecord>
  );
}

interface AcceptanceProps {
  preview: InvitationPreview;
  onAccept: (children: ChildSelection[]) => Promise<void>;
}

function FamilyAcceptance({ preview, onAccept }: AcceptanceProps) {
  const { email } = useAccount();
  const now = useNow();
  // Kept until a child has it, so that a retry cannot add the same child twice.
  const nextChildId = useRef(newId());

  async function addChild(fields: Omit<ChildFields, 'sports'>, ownChildren: Child[]) {
    const isUsedByAnotherChild = ownChildren.some(
      ({ id, firstName }) => id === nextChildId.current && firstName !== fields.firstName,
    );
    if (isUsedByAnotherChild) nextChildId.current = newId();
    const childId = nextChildId.current;
    await call('addChild', { ...fields, childId, sports: [preview.sport] });
    nextChildId.current = newId();
    return childId;
  }

  return (
    <AwaitRecord title="Invitation" state={useChildren()}>
      {(ownChildren) => (
        <FamilyInvitationScreen
          preview={preview}
          signedInEmail={email}
          ownChildren={ownChildren}
          now={now}
          onAddChild={(fields) => addChild(fields, ownChildren)}
          onAccept={onAccept}
        />
      )}
    </AwaitRecord>
  );
}

function AssistantAcceptance({ preview, onAccept }: AcceptanceProps) {
  const { user, email } = useAccount();
  const standing = useStanding();
  const isCoach = user.role === 'coach';
  return (
    <AssistantInvitationScreen
      preview={preview}
      signedInEmail={email}
      isCoach={isCoach}
      canAccept={isCoach && standing === 'good'}
      standingBanner={<StandingBanner />}
      onAccept={() => onAccept([])}
    />
  );
}
