export const useMessagingWhileSignedIn = () => ({ unreadCount: 0 });
