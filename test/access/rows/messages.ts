import { serverTimestamp } from 'firebase/firestore/lite';
import { freshId } from '../../support/people';
import {
  adults,
  clearStaff,
  guardians,
  ownChild,
  teamParents,
  teamStaff,
  unbarredPros,
} from '../actors';

export const defaultPro = 'coach';

const conversations = [
  {
    id: 'direct',
    pro: 'trainer',
    readers: ['owner', ...unbarredPros],
    senders: ['owner', 'clearPro'],
  },
  {
    id: 'bookingThread',
    pro: 'trainer',
    readers: [...guardians, ...unbarredPros],
    senders: [...guardians, 'clearPro'],
  },
  { id: 'group', readers: ['owner', ...unbarredPros], senders: ['owner', 'clearPro'] },
  {
    id: 'teamChat',
    readers: [...teamParents, ...teamStaff],
    senders: [...teamParents, ...clearStaff],
  },
  {
    id: 'announcements',
    readers: [...teamParents, ...teamStaff, 'childWithAnnouncements'],
    senders: clearStaff,
  },
  {
    id: 'childAndCoach',
    readers: [...guardians, ...unbarredPros, 'childWithMsgCoaches'],
    senders: [...guardians, 'clearPro', 'childWithMsgCoaches'],
  },
  {
    id: 'childAndTeammate',
    readers: [...teamParents, 'childWithMsgTeammates'],
    senders: ['childWithMsgTeammates'],
  },
];

const buildConversationRows = ({ id, pro = defaultPro, readers, senders }) => [
  // A rejected pro loses this document by leaving `memberIds`; access.test.ts checks that step.
  {
    path: `conversations/{${id}}`,
    pro,
    read: readers.includes('clearPro') ? [...readers, 'rejectedPro'] : readers,
  },
  {
    path: `conversations/{${id}}/messages/message`,
    pro,
    newId: freshId,
    newFields: ({ uid }) => ({ senderId: uid, sentAt: serverTimestamp() }),
    read: readers,
    create: senders,
  },
];

export const collectionRows = [
  ...conversations.flatMap(buildConversationRows),
  {
    path: 'conversations/{teamChat}/messages/from-owner',
    newId: freshId,
    newFields: { sentAt: serverTimestamp() },
    read: [...teamParents, ...teamStaff],
    create: ['owner'],
  },
  {
    path: 'conversations/{announcements}/readMarks/owner',
    newId: 'guardian',
    newFields: { readAt: serverTimestamp() },
    changes: { readAt: serverTimestamp() },
    get: ['owner', ...teamStaff],
    list: teamStaff,
    create: ['guardian'],
    update: ['owner'],
  },
  {
    path: 'inboxes/owner',
    newId: 'stranger',
    read: ['owner'],
    create: ['stranger'],
    update: ['owner'],
  },
  {
    path: 'blocks/owner_applicant',
    newId: 'owner_stranger',
    newFields: { blockedId: 'stranger' },
    read: ['owner'],
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  },
  {
    path: 'notices/{notice}',
    changes: { readAt: serverTimestamp() },
    read: ['owner'],
    update: ['owner'],
  },
];

export const callRows = [
  { name: 'listContacts', input: {}, allowed: [...adults, ...ownChild, 'strangerChild'] },
  {
    name: 'startConversation',
    variant: 'with a parent',
    input: { userId: 'teammate-parent' },
    allowed: [...guardians, ...clearStaff],
  },
  {
    name: 'startConversation',
    variant: 'with a child',
    input: ({ ids }) => ({ userId: ids.teammateLogin }),
    allowed: [...clearStaff, 'childWithMsgTeammates'],
  },
  {
    name: 'startConversation',
    variant: 'from a listing',
    input: { userId: 'stranger-media' },
    allowed: [...teamParents, ...clearStaff, 'stranger', 'strangerPro'],
  },
  {
    name: 'createGroup',
    input: { groupId: 'new', title: 'Snacks', userIds: ['teammate-parent'] },
    allowed: [...guardians, ...clearStaff],
  },
  {
    name: 'createGroup',
    variant: 'with a child',
    input: ({ ids }) => ({ groupId: 'with-child', title: 'Snacks', userIds: [ids.teammateLogin] }),
    allowed: [],
  },
  {
    name: 'renameGroup',
    input: ({ ids }) => ({ conversationId: ids.group, title: 'Renamed' }),
    allowed: ['owner', 'clearPro'],
  },
  {
    name: 'addToGroup',
    input: ({ ids }) => ({ conversationId: ids.group, userIds: ['teammate-parent'] }),
    allowed: ['owner', 'clearPro'],
  },
  {
    name: 'leaveGroup',
    input: ({ ids }) => ({ conversationId: ids.group }),
    allowed: ['owner', ...unbarredPros, 'rejectedPro'],
  },
];
