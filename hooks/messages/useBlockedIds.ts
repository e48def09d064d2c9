import { useMemo } from 'react';
import { watchBlocks } from '../../api/messages/blocks';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';

export function useBlockedIds(): string[] {
  const { data } = useLive(watchBlocks(useAccount().user));
  return useMemo(() => data?.map(({ blockedId }) => blockedId) ?? [], [data]);
}
