import { blockDay } from '../../support/booking';
import { expect, test } from '../../support/browser';
import { freshId, newPro } from '../../support/people';
import { addEvent, buildGameFields } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';

// No other test creates media pros within 50 miles of this ZIP code.
const zip = '58501';

test('a parent requests coverage from a game and is told when the game moves', async ({ open }) => {
  const suffix = freshId().slice(0, 4);
  const [team, availablePro, unavailablePro] = await Promise.all([
    newTeam(),
    newPro('media', { zip, name: `Alexandria Montgomery ${suffix}`, ratesCents: 9000 }),
    newPro('media', { zip, name: `Blake Stone ${suffix}` }),
  ]);
  const parent = await newFamilyOn(team, { zip });
  const game = buildGameFields({ endTime: '10:30' });
  const eventId = await addEvent(team.coach, team.id, game);
  await blockDay(unavailablePro, game.day);

  const phone = await open(parent, { path: `/event/${eventId}` });
  await phone.tap('Cover this game');
  await phone.expectText(availablePro.name, '$135');
  await phone.expectNoText(unavailablePro.name);
  await phone.audit('cover-game');

  await phone.tap(`Request ${availablePro.name}`);
  await expect(phone.control('checkbox', 'Robin')).toBeChecked();
  await expect(phone.control('textbox', 'Place')).toHaveValue(game.location);
  await expect(phone.control('button', 'Starts: 9:00 AM')).toBeVisible();
  await phone.tap('Send request');
  await phone.expectText(/^Requested$/);

  const movedGame = { ...game, startTime: '14:00', endTime: '15:30' };
  await team.coach.call('updateEvent', { eventId, event: movedGame, tellFamilies: false });
  await phone.page.goto('/');
  await phone.tab('Messages');
  await phone.expectText(/Game vs\. Río Rovers is now .*2:00 PM/);
});
