import { getGrantedPermissions, type Viewer } from '../../domain/messages/access';

export const messagingKeyPrefix = 'messages/';

/**
 * Returns the source and storage key for `name`. The key includes a child's permissions, so a
 * permission change invalidates everything that was read under the previous ones.
 */
export function getMessagingKey(viewer: Viewer, name = ''): string {
  const scope = getGrantedPermissions(viewer)?.join('+') ?? 'adult';
  return `${messagingKeyPrefix}${scope}/${name}`;
}

export const getConversationListKey = (viewer: Viewer): string =>
  getMessagingKey(viewer, 'conversations');
