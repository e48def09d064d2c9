import { getAnnouncementsId, getBookingThreadId, getTeamChatId } from '../../../data/messages/ids';
import { range } from '../../../domain/lists';
import { hourMs, later } from '../../../domain/time';
import { createConfirmedBooking } from '../../support/booking';
import { expect, test } from '../../support/browser';
import {
  readMessageBodies,
  readThreadNotices,
  startConversation,
  writeMessage,
} from '../../support/messages';
import { endTrial, newParent, newPro } from '../../support/people';
import { newFamilyOn, newTeam } from '../../support/teams';
import { getThreadOptions, samplePhoto, sendText } from './helpers';

test('empty Messages prompts "Start a conversation"', async ({ open }) => {
  const phone = await open(await newParent());
  await phone.tab('Messages');
  await phone.expectText('Start a conversation');
  await phone.audit('messages-empty');
  await phone.tap('Start a conversation');
  await phone.tap('Open Discover');
  await expect(phone.control('tab', 'Discover')).toHaveAttribute('aria-selected', 'true');
});

test('a parent and a coach exchange text and a photo', async ({ open }) => {
  const team = await newTeam();
  const parent = await newFamilyOn(team);
  const [parentPhone, coachPhone] = await Promise.all([open(parent), open(team.coach)]);
  await parentPhone.tab('Messages');
  await parentPhone.tap('New message');
  await parentPhone.expectText('Coach, Maple Foxes');
  await parentPhone.audit('new-message');
  await parentPhone.tap('Casey Reed');
  await sendText(parentPhone, 'Which jersey for <b>Saturday</b>?');

  await coachPhone.tab('Messages, 1 new');
  await coachPhone.tap('Pat Lee, 1 unread');
  await expect(coachPhone.control('button', 'Which jersey for <b>Saturday</b>?')).toBeVisible();
  await coachPhone.upload('Add a photo', samplePhoto);
  await expect(coachPhone.control('button', 'Remove photo')).toBeVisible();
  await sendText(coachPhone, 'This one, with black shorts');

  await parentPhone.expectText('This one, with black shorts');
  await parentPhone.audit('thread');
  await parentPhone.tap('Photo from Casey Reed');
  await expect(parentPhone.page.getByRole('dialog', { name: 'Photo' })).toBeVisible();
  await parentPhone.tap('Close');
  await coachPhone.tap('Back');
  await expect(coachPhone.control('tab', /^Messages$/)).toBeVisible();
});

test('scrolling up loads older messages', async ({ open }) => {
  const [parent, trainer] = await Promise.all([newParent(), newPro('trainer')]);
  const conversationId = await startConversation(parent, trainer);
  const now = new Date();
  await Promise.all(
    range(30).map((age) =>
      writeMessage(conversationId, trainer, `Drill ${age}.`, { sentAt: later(now, -age * hourMs) }),
    ),
  );
  const phone = await open(parent, getThreadOptions(conversationId));
  await phone.control('button', 'Drill 1.').hover();
  await phone.expectNoText('Drill 29.');
  await expect(async () => {
    await phone.page.mouse.wheel(0, -800);
    await expect(phone.text('Drill 29.')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100], timeout: 30_000 });
  await phone.expectText('Yesterday');
});

test('a parent creates, renames, extends, mutes and leaves a group', async ({ open }) => {
  const team = await newTeam();
  const parent = await newFamilyOn(team);
  await newFamilyOn(team, { name: 'Maximiliana Featherstonehaugh-Villanueva' });
  const phone = await open(parent);
  await phone.tab('Messages');
  await phone.tap('New message');
  await phone.tap('New group');
  await phone.tap('Create group');
  await phone.expectText('Name the group.', 'Pick at least one person.');
  await phone.fill({ 'Group name': 'Carpool' });
  await phone.choose('Maximiliana');
  await phone.audit('new-group');
  await phone.tap('Create group');

  await phone.tap('Conversation details');
  await phone.tap('Rename group');
  await phone.fill({ 'Group name': 'Tuesday rides' });
  await phone.tap('Save');
  await phone.tap('Add people');
  await phone.choose('Casey Reed');
  await phone.audit('add-to-group');
  await phone.tap('Add to group');
  await phone.expectText('Tuesday rides', 'People (3)');
  await phone.choose('Mute');
  await expect(phone.control('switch', 'Mute')).toBeChecked();
  await phone.audit('conversation-details');

  await phone.tap('Leave group');
  await phone.tap('Yes, leave');
  await phone.expectText('Team chat for adults');
  await phone.expectNoText('Tuesday rides');
});

test('an announcement is read-only for a parent, and the coach sees who read it', async ({
  open,
}) => {
  const team = await newTeam();
  const parent = await newFamilyOn(team);
  await newFamilyOn(team, { name: 'Sam Ortiz' });
  const [parentPhone, coachPhone] = await Promise.all([
    open(parent),
    open(team.coach, { path: `/team/${team.id}?tab=announcements` }),
  ]);
  await sendText(
    coachPhone,
    'Photos are on Saturday. Please come 30 minutes early.',
    'Announcement',
  );
  await coachPhone.expectText('Seen by 0 of 2');

  await parentPhone.tab('Messages');
  await parentPhone.tap('Maple Foxes, Announcements, 1 unread');
  await parentPhone.expectText('Photos are on Saturday', 'Only coaches post announcements.');
  await expect(parentPhone.page.getByRole('textbox')).toHaveCount(0);

  await coachPhone.expectText('Seen by 1 of 2');
  await coachPhone.audit('announcements');
  await coachPhone.tap('Seen by 1 of 2');
  await expect(coachPhone.page.getByRole('dialog')).toHaveText(
    /Not seen yet \(1\).*Sam Ortiz.*Seen \(1\).*Pat Lee/,
  );
});

test('a booking’s thread is listed and opens the booking', async ({ open }) => {
  const [team, trainer] = await Promise.all([newTeam(), newPro('trainer')]);
  const parent = await newFamilyOn(team);
  const bookingId = await createConfirmedBooking(trainer, parent, [parent.childId]);
  await writeMessage(
    getTeamChatId(team.id),
    team.coach,
    'Who can help move the goals before the game?',
  );
  await writeMessage(
    await startConversation(parent, team.coach),
    parent,
    'Robin will be ten minutes late.',
  );
  const phone = await open(parent);
  await phone.tab('Messages');
  await phone.expectText('You: Robin will be ten minutes late.');
  await phone.audit('messages');
  await phone.tap('Jo Park, Booking');
  await phone.expectText(...(await readMessageBodies(getBookingThreadId(bookingId))));
  await phone.audit('booking-thread');
  await phone.tap('View booking');
  await expect(phone.page).toHaveURL(`/booking/${bookingId}`);
});

test('a notice arrives in the app, is listed under the bell and opens its subject', async ({
  open,
}) => {
  const team = await newTeam();
  const parent = await newFamilyOn(team);
  await writeMessage(getTeamChatId(team.id), team.coach, 'Welcome, everyone!');
  await expect.poll(() => readThreadNotices(parent, getTeamChatId(team.id))).toHaveLength(1);
  const phone = await open(parent);
  await phone.tap(/^Notices, \d/);
  await phone.expectText(/^New$/);
  await phone.tap('Mark all as read');
  await phone.expectNoText(/^New$/);
  await phone.tap('Back');

  await writeMessage(getAnnouncementsId(team.id), team.coach, 'Practice moves indoors tonight.');
  await expect(phone.page.getByRole('status')).toContainText('Practice moves indoors tonight.');
  await phone.tap('Notices, 1');
  await expect(phone.page.getByRole('status')).toHaveCount(0);
  await phone.audit('notices');
  await phone.tap('Maple Foxes announcement');
  await phone.expectText('Only coaches post announcements.');
});

test('blocking closes the conversation, and unblocking reopens it', async ({ open }) => {
  const [parent, trainer] = await Promise.all([newParent(), newPro('trainer')]);
  const conversationId = await startConversation(parent, trainer);
  await writeMessage(conversationId, trainer, 'Buy ten sessions today at https://example.com');
  const phone = await open(parent, getThreadOptions(conversationId));
  await phone.tap('Buy ten sessions today');
  await phone.expectText('Open example.com', 'Report message');
  await phone.audit('message-actions');
  await phone.tap('Block Jo Park');
  await phone.tap('Yes, block');
  await phone.expectText('Messages can’t be sent in this conversation.');
  await phone.tap('Blocked people');
  await phone.audit('blocked-people');
  await phone.tap('Unblock Jo Park');
  await phone.expectText('You haven’t blocked anyone');
  await phone.tap('Back');
  await expect(phone.control('textbox', 'Message')).toBeVisible();
});

test('a lapsed pro is told why they cannot send', async ({ open }) => {
  const [parent, trainer] = await Promise.all([newParent(), newPro('trainer')]);
  const conversationId = await startConversation(parent, trainer);
  await endTrial(trainer);
  const phone = await open(trainer, getThreadOptions(conversationId));
  await phone.expectText('Your plan has lapsed.');
  await phone.tap('See the plan');
  await expect(phone.page).toHaveURL('/subscription');
});
