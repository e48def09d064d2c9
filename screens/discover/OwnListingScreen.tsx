import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ComponentProps, ReactNode } from 'react';
import {
  Badge,
  Button,
  IconButton,
  Row,
  Screen,
  useFeedback,
  type PressHandler,
} from '../../components';
import { getListingBadge } from '../../components/discover/badges';
import { ListingHero } from '../../components/discover/ListingHero';
import { VisibilityBanner } from '../../components/discover/VisibilityBanner';
import { canDelete, isProgramType } from '../../domain/discover/content';
import { countSignUps } from '../../domain/discover/programs/enrollment';

interface OwnListingScreenProps extends ComponentProps<typeof VisibilityBanner> {
  onEdit: PressHandler;
  onHide: PressHandler;
  onShare: PressHandler;
  onOpenSignUps: PressHandler;
  /** Undefined unless the owner has a child and the program accepts sign-ups. */
  onRegister?: PressHandler;
  onDelete: () => Promise<void>;
  /** The sections below the hero. */
  children: ReactNode;
}

/** A listing as its owner sees it, with the controls for its status. */
export function OwnListingScreen({ listing, children, ...actions }: OwnListingScreenProps) {
  const { confirm } = useFeedback();
  const isPublished = listing.status === 'published';

  async function confirmAndDelete() {
    const hasSignUps = countSignUps(listing) > 0;
    const exception = listing.teamId
      ? ' Accepted players stay on the team, with their invoices.'
      : '';
    const isConfirmed = await confirm({
      title: `Delete ${listing.title}?`,
      message: hasSignUps
        ? `Upcoming sign-ups are cancelled, the families are told, and their invoices are voided or marked for a refund.${exception} This can’t be undone.`
        : 'This can’t be undone.',
      confirmLabel: 'Yes, delete',
      danger: true,
    });
    if (isConfirmed) await actions.onDelete();
  }

  return (
    <Screen
      title="Your listing"
      actions={
        isPublished && (
          <IconButton icon={Share} label="Share link" look="plain" onPress={actions.onShare} />
        )
      }
      footer={
        <Row>
          <Button grow look="outline" icon={Pencil} label="Edit" onPress={actions.onEdit} />
          {isProgramType(listing.type) && (
            <Button grow label="Sign-ups" onPress={actions.onOpenSignUps} />
          )}
        </Row>
      }
    >
      <VisibilityBanner
        listing={listing}
        onPublish={actions.onPublish}
        onSubscribe={actions.onSubscribe}
        onCopy={actions.onCopy}
      />
      <ListingHero listing={listing} />
      {isPublished && (
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Badge {...getListingBadge(listing)} />
          <Button
            small
            look="tinted"
            icon={EyeOff}
            label="Hide from Discover"
            onPress={actions.onHide}
          />
        </Row>
      )}
      {children}
      {actions.onRegister && (
        <Button
          small
          look="tinted"
          icon={UserPlus}
          label="Sign up your own child"
          onPress={actions.onRegister}
        />
      )}
      {canDelete(listing) && (
        <Button
          small
          look="danger"
          icon={Trash}
          label="Delete listing"
          onPress={confirmAndDelete}
        />
      )}
    </Screen>
  );
}
