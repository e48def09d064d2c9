import { expect, test } from '../../support/browser';
import { startConversation, writeMessage } from '../../support/messages';
import { addChild, newChildLogin, newParent } from '../../support/people';
import { newFamilyOn, newTeam } from '../../support/teams';
import { getThreadOptions, readDeviceStorage, sendText } from './helpers';

async function createPlayer(permissions) {
  const team = await newTeam();
  const parent = await newFamilyOn(team);
  return { coach: team.coach, parent, child: await newChildLogin(parent.childId, permissions) };
}

test('a calendar-only child opens Messages and sees "Ask your parent" @check-2', async ({
  open,
}) => {
  const child = await newChildLogin(await addChild(await newParent()), { calendar: true });
  const phone = await open(child);
  await phone.tab('Messages');
  await expect(phone.control('heading', 'Messages')).toBeVisible();
  await phone.expectText('Ask your parent');
  await expect(phone.control('button', 'New message')).toHaveCount(0);
});

test('a child messages their coach, and the parent sees it', async ({ open }) => {
  const { parent, child } = await createPlayer({ msgCoaches: true });
  const [childPhone, parentPhone] = await Promise.all([open(child), open(parent)]);
  await childPhone.tab('Messages');
  await childPhone.tap('Start a conversation');
  await childPhone.tap('Casey Reed');
  await childPhone.expectText('Parents can read this chat');
  await sendText(childPhone, 'Can I play goalie?');

  await parentPhone.tab('Messages, 1 new');
  await parentPhone.tap('Casey Reed and Robin');
  await expect(parentPhone.control('button', 'Can I play goalie?')).toBeVisible();
});

test('a child reports a message', async ({ open }) => {
  const { coach, child } = await createPlayer({ msgCoaches: true });
  await writeMessage(
    await startConversation(child, coach),
    coach,
    'You played badly https://example.com',
  );
  const phone = await open(child);
  await phone.tap('Casey Reed, Parents can read this chat, 1 unread');
  await phone.tap('You played badly');
  await phone.expectText('Copy text');
  await phone.expectNoText('Open example.com');
  await phone.tap('Report message');
  await phone.choose('It’s mean or bullying');
  await phone.tap('Send report');
  await phone.expectText('Thank you for telling us');
});

test('revoking a permission clears the open thread and its stored copy', async ({ open }) => {
  const { coach, parent, child } = await createPlayer({ msgCoaches: true, announcements: true });
  const conversationId = await startConversation(child, coach);
  await writeMessage(conversationId, coach, 'Great save today');
  const phone = await open(child, getThreadOptions(conversationId));
  await phone.expectText('Great save today');
  await expect.poll(() => readDeviceStorage(phone)).toContain('Great save today');

  await parent.call('setChildPermission', {
    childId: child.childId,
    permission: 'msgCoaches',
    allowed: false,
  });
  await phone.expectText('Ask your parent');
  await phone.expectNoText('Great save today');
  await expect.poll(() => readDeviceStorage(phone)).not.toContain('Great save today');
});
