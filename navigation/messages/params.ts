export type MessagesParams = object;
