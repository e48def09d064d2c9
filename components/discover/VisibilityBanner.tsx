import EyeOff from 'lucide-react-native/icons/eye-off';
import { Banner, type PressHandler } from '..';
import type { Listing } from '../../data/discover/records';
import { hiddenExplanations } from '../../domain/discover/format';

interface VisibilityBannerProps {
  listing: Listing;
  onPublish: PressHandler;
  onSubscribe: PressHandler;
  onCopy: PressHandler;
}

function getAction({ listing, onPublish, onSubscribe, onCopy }: VisibilityBannerProps) {
  switch (listing.hiddenReason) {
    case null:
    case 'owner':
      return { label: 'Publish', onPress: onPublish };
    case 'lapsed':
      return { label: 'Subscribe', onPress: onSubscribe };
    case 'finished':
      return { label: 'Run it again', onPress: onCopy };
    default:
      return undefined;
  }
}

/** Tells the owner why families cannot find or act on the listing. Renders nothing if they can. */
export function VisibilityBanner(props: VisibilityBannerProps) {
  const { status, hiddenReason, verified } = props.listing;
  if (status === 'published') {
    if (verified) return null;
    return (
      <Banner message="Families can see this listing. They can book, register and message you once your background check is clear." />
    );
  }
  return (
    <Banner
      tone="attention"
      icon={EyeOff}
      message={
        hiddenReason
          ? hiddenExplanations[hiddenReason]
          : 'This listing is a draft. Families can’t find it or sign up until you publish it.'
      }
      action={getAction(props)}
    />
  );
}
