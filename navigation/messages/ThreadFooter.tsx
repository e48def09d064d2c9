import Lock from 'lucide-react-native/icons/lock';
import { Banner, type Action } from '../../components';
import { Composer } from '../../components/messages/Composer';
import type { Conversation } from '../../data/messages/records';
import { getSendRestriction, type SendRestriction } from '../../domain/messages/access';
import { useAccount } from '../../hooks/account/useAccount';
import { useStanding } from '../../hooks/account/useStanding';
import { useDevice, useServices } from '../../hooks/handedIn';
import { useBlockedIds } from '../../hooks/messages/useBlockedIds';
import { useMessageDraft } from '../../hooks/messages/useMessageDraft';
import { enqueueMessage } from '../../stores/messages/outbox';
import { useAppNavigation } from '../useAppNavigation';

/** The composer, or why the user cannot send. It owns the draft, so typing does not rerender the list. */
export function ThreadFooter({ conversation }: { conversation: Conversation }) {
  const { navigate } = useAppNavigation();
  const { mediaStore } = useServices();
  const { photos } = useDevice();
  const { draft, saveDraft, clearDraft } = useMessageDraft(conversation.id);
  const restriction = getSendRestriction(conversation, useAccount().user.id, useStanding());
  const hasBlockedMember = useBlockedIds().some((id) => conversation.memberIds.includes(id));

  if (restriction) {
    const actionsByReason: Partial<Record<SendRestriction['reason'], Action>> = {
      lapsed: { label: 'See the plan', onPress: () => navigate('Subscription') },
      unverified: { label: 'See your check', onPress: () => navigate('Verification') },
      blocked: hasBlockedMember
        ? { label: 'Blocked people', onPress: () => navigate('BlockedPeople') }
        : undefined,
    };
    return (
      <Banner
        icon={Lock}
        message={restriction.explanation}
        action={actionsByReason[restriction.reason]}
      />
    );
  }
  return (
    <Composer
      label={conversation.kind === 'announcement' ? 'Announcement' : 'Message'}
      draft={draft}
      onChange={saveDraft}
      onPickPhoto={mediaStore ? photos.pick : undefined}
      onSend={() => {
        clearDraft();
        return enqueueMessage(conversation, draft);
      }}
    />
  );
}
