const buildMember = (name, role, childId = null) => ({ name, role, childId, photoUrl: null });

export const group = {
  id: 'carpool',
  kind: 'group',
  refId: null,
  title: 'Carpool',
  permission: null,
  closedReason: null,
  lastMessage: null,
  activeAt: new Date('2027-03-10T15:00:00Z'),
  memberIds: ['pat', 'sam'],
  members: { pat: buildMember('Pat Lee', 'family'), sam: buildMember('Sam Ortiz', 'family') },
};

export const coachChat = {
  ...group,
  kind: 'direct',
  refId: 'coach',
  title: '',
  permission: 'msgCoaches',
  memberIds: ['robin', 'pat', 'coach'],
  members: {
    robin: buildMember('Robin', 'child', 'child-1'),
    robinOldLogin: buildMember('Robin', 'child', 'child-1'),
    pat: buildMember('Pat Lee', 'guardian'),
    coach: buildMember('Casey Reed', 'pro'),
  },
};

export const buildMessage = (id, senderId, sentAt = '2027-03-10T15:00:00Z') => ({
  id,
  senderId,
  conversationId: group.id,
  body: `Text ${id}`,
  mediaUrl: null,
  sentAt: new Date(sentAt),
});
