import { getTeamChatId } from '../../../data/messages/ids';
import { expect, test } from '../../support/browser';
import { requestSignInCode } from '../../support/family';
import {
  readMessageBodies,
  readMessages,
  readUnreadIds,
  writeMessage,
} from '../../support/messages';
import { newChildLogin } from '../../support/people';
import { addEvent } from '../../support/schedule';
import { newFamilyOn, newTeam, removeFromTeam } from '../../support/teams';
import { restartOffline, restoreConnection } from '../../support/offline';
import { getThreadOptions, readDeviceStorage, samplePhoto, sendText } from './helpers';

let team, parent, chatId;

test.beforeEach(async () => {
  team = await newTeam();
  parent = await newFamilyOn(team);
  chatId = getTeamChatId(team.id);
  await writeMessage(chatId, team.coach, 'Who has the cones?');
});

async function openChat(open) {
  const phone = await open(parent, getThreadOptions(chatId));
  await expect(phone.control('button', 'Who has the cones?')).toBeVisible();
  return phone;
}

async function goOffline(phone) {
  await phone.page.context().setOffline(true);
  await phone.expectText("You're offline");
}

async function openAgenda(phone) {
  await phone.tab('Calendar');
  await phone.choose('Agenda');
}

test('offline, the calendar shows stored events and a message is pending until reconnect @check-10', async ({
  open,
}) => {
  await addEvent(team.coach, team.id, { opponent: 'Río Rovers' });
  const phone = await open(parent);
  await openAgenda(phone);
  await phone.expectText('Río Rovers');
  await phone.tab('Messages');
  await phone.expectText('Team chat for adults');

  await goOffline(phone);
  await phone.tab('Calendar');
  await phone.expectText('Río Rovers');
  await phone.tab('Messages');
  await phone.tap('Maple Foxes, Team chat');
  await sendText(phone, 'Running late');
  await expect(phone.control('button', 'Running late Pending')).toBeVisible();
  await phone.audit('thread-offline');
  expect(await readMessageBodies(chatId)).toEqual(['Who has the cones?']);

  await phone.page.context().setOffline(false);
  await phone.expectNoText('Pending');
  expect(await readMessageBodies(chatId)).toEqual(['Who has the cones?', 'Running late']);
});

test('O1: a message whose acknowledgement was lost is stored once', async ({ open }) => {
  const phone = await openChat(open);
  await goOffline(phone);
  await sendText(phone, 'I do');
  await phone.expectText('Pending');
  const storageBeforeSend = await readDeviceStorage(phone);
  await phone.page.context().setOffline(false);
  await phone.expectNoText('Pending');

  // Restoring the outbox reproduces an app that was killed before the acknowledgement arrived.
  await phone.page.evaluate(
    (json) => void Object.assign(localStorage, JSON.parse(json)),
    storageBeforeSend,
  );
  await restartOffline(phone);
  await phone.expectText('Pending');
  await restoreConnection(phone);
  await expect(phone.control('button', /^I do \d/)).toBeVisible();
  await expect(phone.text(/^I do$/)).toHaveCount(1);
  await expect.poll(() => readUnreadIds(team.coach, chatId)).toHaveLength(1);

  await sendText(phone, 'I do');
  await expect
    .poll(() => readMessageBodies(chatId))
    .toEqual(['Who has the cones?', 'I do', 'I do']);
});

test('O2: signing out discards an unsent message, and the next user gets none of the data', async ({
  open,
}) => {
  await newChildLogin(parent.childId, { calendar: true });
  const code = await requestSignInCode(parent, parent.childId);
  const phone = await openChat(open);
  await goOffline(phone);
  await sendText(phone, 'They are in my trunk');
  await phone.tap('Back');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.expectText('You have 1 unsent message');
  await phone.tap('Sign out anyway');
  await phone.tap('I’m a kid with a code');

  await phone.page.context().setOffline(false);
  await phone.page.evaluate(() => {
    window.renderedText = '';
    const observer = new MutationObserver(() => (window.renderedText += document.body.textContent));
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await phone.fill({ 'Your code': code });
  await phone.tap('Let’s go');
  await phone.tab('Messages');
  await phone.expectText('Ask your parent');

  expect(await phone.page.evaluate(() => window.renderedText)).not.toMatch(/cones|trunk/);
  expect(await readDeviceStorage(phone)).not.toMatch(/cones|trunk/);
  expect(await readMessageBodies(chatId)).toEqual(['Who has the cones?']);
});

test('O3: a minute after an offline cold start, the stored events still show', async ({ open }) => {
  const opponents = ['Río Rovers', 'Oak Owls', 'Pine Pumas'];
  for (const opponent of opponents) await addEvent(team.coach, team.id, { opponent });
  const phone = await open(parent);
  await openAgenda(phone);
  await phone.expectText(...opponents);

  await phone.page.clock.install();
  await restartOffline(phone);
  await openAgenda(phone);
  await phone.expectText(...opponents);
  await phone.page.clock.runFor(60_000);
  await phone.expectText("You're offline", ...opponents);
});

test('a thread, its pending messages and its draft survive an offline restart', async ({
  open,
}) => {
  const phone = await openChat(open);
  await goOffline(phone);
  await sendText(phone, 'First');
  await sendText(phone, 'Second');
  await phone.fill({ Message: 'Half a thou' });

  await restartOffline(phone);
  await phone.expectText('Who has the cones?');
  await expect(phone.text('Pending')).toHaveCount(2);
  await expect(phone.control('textbox', 'Message')).toHaveValue('Half a thou');

  await restoreConnection(phone);
  await phone.expectNoText('Pending');
  expect(await readMessageBodies(chatId)).toEqual(['Who has the cones?', 'First', 'Second']);
});

test('a refused message shows as failed and keeps its text', async ({ open }) => {
  const phone = await openChat(open);
  await goOffline(phone);
  await sendText(phone, 'See you at practice');
  await removeFromTeam(team, parent.childId);
  await phone.page.context().setOffline(false);
  await phone.expectText('Failed', 'See you at practice');

  await phone.tap('Back');
  await phone.tab('Messages');
  await phone.tap('Review');
  await phone.expectText('You’re not in this conversation', 'Failed', 'See you at practice');
  await phone.audit('thread-unavailable');
  await phone.tap('Delete');
  await phone.tap('Delete message');
  await phone.expectNoText('See you at practice');
});

test('a failed photo upload is sent on retry', async ({ open }) => {
  const phone = await openChat(open);
  await phone.page.route(/devMedia/, (route) => route.abort());
  await phone.upload('Add a photo', samplePhoto);
  await phone.tap(/^Send$/);
  await phone.expectText('Failed', 'The photo could not be uploaded.');
  await phone.audit('thread-failed-photo');

  await phone.page.unroute(/devMedia/);
  await phone.tap('Retry');
  await expect.poll(async () => (await readMessages(chatId)).at(-1).mediaUrl).toMatch(/\.jpg$/);
});
