import EyeOff from 'lucide-react-native/icons/eye-off';
import { Banner, type PressHandler } from '..';
import type { Listing } from '../../data/discover/records';
import { hiddenExplanations } from '../../domain/discover/format';

interface VisibilityBannerProps {
  listing: Listing;
  onPublish: PressHandler;
  onSubscribe: PressHandler;
}

/** Tells the owner why families cannot find or act on the listing. Renders nothing if they can. */
export function VisibilityBanner({ listing, onPublish, onSubscribe }: VisibilityBannerProps) {
  const { status, hiddenReason, verified } = listing;
  if (status === 'published') {
    if (verified) return null;
    return (
      <Banner message="Families can see this listing. They can book, register and message you once your background check is clear." />
    );
  }
  const isPublishable = hiddenReason === null || hiddenReason === 'owner';
  const subscribe =
    hiddenReason === 'lapsed' ? { label: 'Subscribe', onPress: onSubscribe } : undefined;
  return (
    <Banner
      tone="attention"
      icon={EyeOff}
      message={
        hiddenReason
          ? hiddenExplanations[hiddenReason]
          : 'This listing is a draft. Families can’t find it or sign up until you publish it.'
      }
      action={isPublishable ? { label: 'Publish', onPress: onPublish } : subscribe}
    />
  );
}
