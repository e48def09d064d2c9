import { call } from '../../api/call';
import { useAppNavigation } from '../useAppNavigation';

/** Returns a function that opens the direct conversation with `userId`, creating it if needed. */
export function useStartConversation(): (userId: string) => Promise<void> {
  const navigation = useAppNavigation();
  return async (userId) => {
    navigation.navigate('Thread', await call('startConversation', { userId }));
  };
}
