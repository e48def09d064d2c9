/** Each conversation kind has its own id prefix, so a caller-supplied id cannot collide with another kind. */
export const getBookingThreadId = (bookingId: string): string => `booking_${bookingId}`;
export const getAnnouncementsId = (teamId: string): string => `announcements_${teamId}`;
export const getTeamChatId = (teamId: string): string => `team_${teamId}`;
export const getGroupChatId = (groupId: string): string => `group_${groupId}`;

export const getBlockId = (ownerId: string, blockedId: string): string => `${ownerId}_${blockedId}`;

export const getMessagesPath = (conversationId: string) =>
  `conversations/${conversationId}/messages` as const;

export const getReadMarksPath = (conversationId: string) =>
  `conversations/${conversationId}/readMarks` as const;

/** Returns the MediaStore path of a message's photo. */
export const getMessagePhotoPath = (senderId: string, messageId: string): string =>
  `users/${senderId}/messages/${messageId}.jpg`;
