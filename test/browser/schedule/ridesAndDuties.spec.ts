import { test } from '../../support/browser';
import { addEvent } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';

test('a seat and a duty show on the calendar until the event is cancelled', async ({ open }) => {
  const team = await newTeam();
  const driverFamily = await newFamilyOn(team, { name: 'Omar Haddad', children: ['Nadia'] });
  const riderFamily = await newFamilyOn(team);
  const eventId = await addEvent(team.coach, team.id, { arriveMinutesEarly: 30, uniform: 'White' });
  const path = `/event/${eventId}`;

  const coach = await open(team.coach, { path });
  await coach.tap('Add a duty');
  await coach.choose('Snacks');
  await coach.tap('Add duty');

  const driver = await open(driverFamily, { path });
  await driver.tap('Offer seats');
  await driver.fill({ 'Pickup details': 'Library lot at 8:00' });
  await driver.audit('offer-ride');
  await driver.tap('Offer ride');

  const rider = await open(riderFamily, { path });
  await rider.tap('Take a seat for Robin');
  await rider.tap('Sign up: Snacks');
  await driver.expectText('Riding: Robin', '1 seat left', 'Pat Lee');
  await rider.audit('rides-and-duties');

  await rider.tap('Back');
  await rider.tab('Calendar');
  await rider.choose('Agenda');
  await rider.expectText('Ride arranged', 'Your duty: Snacks');

  await coach.tap('Cancel event');
  await coach.fill({ Reason: 'The field is flooded.' });
  await coach.tap('Yes, cancel');
  await driver.expectText('This event is cancelled. The field is flooded.');
  await driver.audit('event-cancelled');
  await rider.expectNoText('Ride arranged');
  await rider.expectNoText('Your duty: Snacks');
});
