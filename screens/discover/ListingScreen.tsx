import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  IconButton,
  ListRow,
  Row,
  Screen,
  Section,
  type PressHandler,
} from '../../components';
import { getRegistrationBadge } from '../../components/discover/badges';
import { ListingHero } from '../../components/discover/ListingHero';
import type { Registration } from '../../data/discover/programs/records';
import { listingTypeLabels, type Listing } from '../../data/discover/records';
import { isProgramType } from '../../domain/discover/content';
import { formatSignUpAction } from '../../domain/discover/programs/format';
import { isOpenToFamilies } from '../../domain/discover/visibility';

interface ListingScreenProps {
  listing: Listing;
  /** The viewer's children's registrations in this program. */
  registrations: Registration[];
  now: Date;
  onBook: PressHandler;
  onRegister: PressHandler;
  onMessage: PressHandler;
  onShare: PressHandler;
  onReport: PressHandler;
  onOpenRegistration: (registrationId: string) => void;
  /** The sections below the hero. */
  children: ReactNode;
}

/** A listing as everyone but its owner sees it. */
export function ListingScreen(props: ListingScreenProps) {
  const { listing, registrations, now, children } = props;
  return (
    <Screen
      title={listingTypeLabels[listing.type]}
      actions={<IconButton icon={Share} label="Share link" look="plain" onPress={props.onShare} />}
      footer={
        isOpenToFamilies(listing, now) && (
          <Row>
            <Button look="outline" icon={MessageCircle} label="Message" onPress={props.onMessage} />
            {isProgramType(listing.type) ? (
              <Button
                grow
                label={
                  listing.registrationOpen ? formatSignUpAction(listing) : 'Registration closed'
                }
                disabled={!listing.registrationOpen}
                onPress={props.onRegister}
              />
            ) : (
              <Button grow label="Book" onPress={props.onBook} />
            )}
          </Row>
        )
      }
    >
      <ListingHero listing={listing} />
      {!listing.verified && (
        <Banner
          tone="attention"
          icon={ShieldAlert}
          message={`${listing.owner.name}’s background check isn’t complete yet. You can get in touch once it’s clear.`}
        />
      )}
      {registrations.length > 0 && (
        <Section title="Your sign-ups">
          {registrations.map((registration) => (
            <ListRow
              key={registration.id}
              leading={<Avatar name={registration.childName} />}
              title={registration.childName}
              onPress={() => props.onOpenRegistration(registration.id)}
            >
              <Badge {...getRegistrationBadge(registration)} />
            </ListRow>
          ))}
        </Section>
      )}
      {children}
      <Button small look="link" icon={Flag} label="Report this listing" onPress={props.onReport} />
    </Screen>
  );
}
