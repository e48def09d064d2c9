export interface MessagesParams {
  Thread: { conversationId: string };
  ConversationDetails: { conversationId: string };
  NewConversation: undefined;
  NewGroup: undefined;
  AddToGroup: { conversationId: string };
  Notices: undefined;
  BlockedPeople: undefined;
}
