import MessageCircle from 'lucide-react-native/icons/message-circle';
import { adultRoles, everyRole } from '../../data/account/records';
import type { AreaTabs, Routes } from '../types';
import { BlockedPeopleRoute } from './BlockedPeopleRoute';
import { AddToGroupRoute, NewConversationRoute, NewGroupRoute } from './contactRoutes';
import { ConversationDetailsRoute } from './ConversationDetailsRoute';
import { MessagesRoute } from './MessagesRoute';
import { NoticesRoute } from './NoticesRoute';
import type { MessagesParams } from './params';
import { ThreadRoute } from './ThreadRoute';

const memberRoles = [...adultRoles, 'child'] as const;

export const messagesRoutes: Routes<MessagesParams> = {
  Thread: { component: ThreadRoute, audience: memberRoles },
  ConversationDetails: { component: ConversationDetailsRoute, audience: memberRoles },
  NewConversation: { component: NewConversationRoute, audience: memberRoles },
  NewGroup: { component: NewGroupRoute, audience: adultRoles },
  AddToGroup: { component: AddToGroupRoute, audience: adultRoles },
  Notices: { component: NoticesRoute, audience: everyRole },
  BlockedPeople: { component: BlockedPeopleRoute, audience: adultRoles },
};

export const messagesTabs = {
  Messages: { component: MessagesRoute, icon: MessageCircle },
} satisfies AreaTabs;
