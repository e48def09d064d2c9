import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps } from 'react';
import { Button, List, optionsOf, Row, ScrollingTabs, type PressHandler } from '../..';
import type { Registration, RegistrationStatus } from '../../../data/discover/programs/records';
import type { RegistrationTerms } from '../../../data/discover/records';
import type { Paged } from '../../../data/loadable';
import { VisibilityBanner } from '../VisibilityBanner';
import { SignUpCard, type SignUpActions } from './SignUpCard';
import { TermsCard } from './TermsCard';

const statusTabs = optionsOf<RegistrationStatus>({
  submitted: 'To review',
  accepted: 'Accepted',
  waitlisted: 'Waitlist',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
});

const emptyTexts: Record<RegistrationStatus, { title: string; message: string }> = {
  submitted: { title: 'Nothing to review', message: 'Share the link, and new sign-ups show here.' },
  accepted: { title: 'Nobody is accepted yet', message: 'Accept sign-ups under To review.' },
  waitlisted: {
    title: 'Nobody is waiting',
    message: 'Once every spot is taken, families line up here and move up by themselves.',
  },
  declined: { title: 'Nobody is declined', message: 'Sign-ups that you decline are kept here.' },
  withdrawn: { title: 'Nobody has withdrawn', message: 'Families who withdraw are listed here.' },
};

interface SignUpListProps extends ComponentProps<typeof VisibilityBanner> {
  signUps: Paged<Registration>;
  status: RegistrationStatus;
  now: Date;
  actions: SignUpActions;
  onStatusChange: (status: RegistrationStatus) => void;
  onSaveTerms: (terms: RegistrationTerms) => Promise<void>;
  onShare: PressHandler;
  onEdit: PressHandler;
}

/** The organizer's view of a program: its registration terms, and its sign-ups by status. */
export function SignUpList(props: SignUpListProps) {
  const { listing, signUps, status, now, actions } = props;
  return (
    <List
      state={signUps}
      header={
        <>
          <VisibilityBanner
            listing={listing}
            onPublish={props.onPublish}
            onSubscribe={props.onSubscribe}
            onCopy={props.onCopy}
          />
          <TermsCard listing={listing} onSave={props.onSaveTerms} />
          <Row>
            <Button small grow look="outline" label="Edit listing" onPress={props.onEdit} />
            {listing.status === 'published' && (
              <Button
                small
                grow
                look="outline"
                icon={Share}
                label="Share link"
                onPress={props.onShare}
              />
            )}
          </Row>
          <ScrollingTabs
            label="Sign-ups"
            options={statusTabs}
            value={status}
            onChange={props.onStatusChange}
          />
        </>
      }
      empty={{ icon: ClipboardList, ...emptyTexts[status] }}
      renderItem={(registration) => (
        <SignUpCard registration={registration} listing={listing} now={now} {...actions} />
      )}
    />
  );
}
