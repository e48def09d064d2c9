import { use } from 'react';
import { Banner } from '../..';
import type { Loadable } from '../../../data/loadable';
import { listed } from '../../../domain/words';
import { FrameContext } from '../../frameContext';

interface LoadFailureBannerProps {
  /** Keyed by the name that the banner shows for each. */
  sources: Record<string, Loadable<unknown>>;
}

/** Names the `sources` that failed, whose sections would otherwise just look empty. */
export function LoadFailureBanner({ sources }: LoadFailureBannerProps) {
  const { online } = use(FrameContext);
  const failed = Object.entries(sources).filter(([, source]) => source.error);
  if (failed.length === 0) return null;

  const names = listed(failed.map(([name]) => name));
  if (!online) return <Banner message={`Your ${names} will show when you’re back online.`} />;

  function retryFailed() {
    for (const [, source] of failed) source.retry();
  }
  return (
    <Banner
      tone="attention"
      message={`Your ${names} didn’t load.`}
      action={{ label: 'Try again', onPress: retryFailed }}
    />
  );
}
