import { readStored } from '../../support/backend';
import { createCompletedBooking, createRequestedBooking } from '../../support/booking';
import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { newSignUp, newTryout } from '../../support/discover';
import { writeMessage } from '../../support/messages';
import { addChild, newChildLogin, newParent, newPro } from '../../support/people';
import { addEvent } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';

test.describe('a family with six upcoming games', () => {
  test.describe.configure({ mode: 'default' });

  const opponents = ['Comets', 'Rovers', 'Falcons', 'Otters', 'Lynx', 'Herons'];
  const eventIds = [];
  let parent;

  test.beforeAll(async () => {
    const team = await newTeam();
    parent = await newFamilyOn(team);
    for (const [index, opponent] of opponents.entries()) {
      eventIds.push(
        await addEvent(team.coach, team.id, { opponent, day: getDayFromToday(2 + index * 7) }),
      );
    }
  });

  test('a parent answers attendance from Home', async ({ open }) => {
    const phone = await open(parent);
    await phone.expectText('Is Robin going?');
    await phone.audit('home-parent');

    await phone.tap('Going: Robin, Game vs. Comets');

    await phone.expectNoText('Is Robin going?');
    expect((await readStored('events', eventIds[0])).answers).toEqual({
      [parent.childId]: 'going',
    });
  });

  test('a child sees the next five items, and no question or Discover link', async ({ open }) => {
    const phone = await open(await newChildLogin(parent.childId, { calendar: true }));

    await expect(phone.text(/^Game vs\./)).toHaveText(
      opponents.slice(0, 5).map((opponent) => `Game vs. ${opponent}`),
    );
    await phone.expectNoText('Is Robin going?');
    await phone.expectNoText('Find teams, trainers and camps');
    await phone.audit('home-child');
  });
});

test('a child opens a tryout from Home, and sees no fee or adult action', async ({ open }) => {
  const team = await newTeam();
  const parent = await newSignUp(await newTryout(team.coach, team.id));
  const phone = await open(await newChildLogin(parent.childId, { calendar: true }));

  await phone.tap(/Fall Tryout/);

  await expect(phone.control('heading', 'Fall Tryout')).toBeVisible();
  await phone.expectText('When', /9:00/, '1901 Sun Chase Blvd');
  await phone.expectNoText(/Fee|Withdraw|Message the organizer|Directions/);
  await phone.audit('program-child');
});

test('Home shows a pending request to both sides, and the parent’s invoice and review', async ({
  open,
}) => {
  const [trainer, parent] = await Promise.all([newPro('trainer'), newParent()]);
  const childId = await addChild(parent);
  await createCompletedBooking(trainer, parent, [childId]);
  await createRequestedBooking(trainer, parent, [childId], { day: getDayFromToday(5) });

  const parentPhone = await open(parent);
  await parentPhone.expectText(
    'Pending requests',
    'Pay Jo Park $60',
    'How did it go with Jo Park?',
  );
  await parentPhone.audit('home-parent-to-dos');

  const trainerPhone = await open(trainer);
  await trainerPhone.expectText('Pending requests', 'Pat Lee');
  await expect(trainerPhone.control('button', 'Outstanding')).toContainText('$60');
  await trainerPhone.audit('home-trainer');
  await trainerPhone.tap('All requests');
  await expect(trainerPhone.control('button', 'Confirm for Robin')).toBeVisible();
});

test('an unread message on Home opens its thread', async ({ open }) => {
  const [trainer, parent] = await Promise.all([newPro('trainer'), newParent()]);
  const { conversationId } = await parent.call('startConversation', { userId: trainer.uid });
  await writeMessage(conversationId, trainer, 'Bring shin guards.');

  const phone = await open(parent);
  await phone.expectText('1 unread message');
  await phone.tap(/Bring shin guards/);
  await expect(phone.control('heading', 'Jo Park')).toBeVisible();
});

test('a new trainer sees the steps left before they can be booked', async ({ open }) => {
  const phone = await open(await newPro('trainer', { verifyStatus: 'pending' }));
  await phone.expectText('2 steps before families can book');
  await phone.audit('home-new-trainer');

  await phone.tap(/Add your weekly hours/);
  await expect(phone.control('heading', 'Availability')).toBeVisible();
});
