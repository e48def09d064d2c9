/**
 * A family with records in every area, for tests that search the whole database. Every name and
 * handle is unique to one test run, and is also typed into the free-text fields.
 */
import { medicalNotesPath } from '../../data/teams/records';
import { bookingDevActions } from '../../dev/functions/booking';
import { hourMs, later } from '../../domain/time';
import { notify } from '../../functions/core/notify';
import { collection, readAll, ref } from '../../functions/core/store';
import { deliverMessage } from '../../functions/messages/delivery';
import { callAt } from './backend';
import { createConfirmedBooking, createRequestedBooking } from './booking';
import { getDayFromToday } from './dates';
import { createUniqueWord, newProgram } from './discover';
import { confirmConsent, createChildLogin, inviteGuardian, requestSignInCode } from './family';
import { prepareDeliveryInput } from './media';
import { writeMessage } from './messages';
import { addChild, freshEmail, freshId, newAdmin, newParent, newPro } from './people';
import { addEvent } from './schedule';
import { invite, joinTeam, newTeam } from './teams';

export const generateFullName = () => `${createUniqueWord()} ${createUniqueWord()}`;

async function createPro(role) {
  const name = generateFullName();
  const handles = {
    venmo: createUniqueWord(),
    cashapp: createUniqueWord(),
    zelle: freshEmail(),
    checkPayee: createUniqueWord(),
  };
  const pro = await newPro(role, {
    name,
    bio: `I am ${name}.`,
    paymentMethods: { card: true, ...handles },
  });
  return { ...pro, handles: Object.values(handles) };
}

export async function createAdults() {
  const [parent, coach, trainer, mediaPro, admin] = await Promise.all([
    newParent({ name: generateFullName() }),
    createPro('coach'),
    createPro('trainer'),
    createPro('media'),
    newAdmin(),
  ]);
  await confirmConsent(parent);
  return { parent, coach, trainer, mediaPro, admin };
}

export async function createChild(parent) {
  const name = createUniqueWord();
  return { id: await addChild(parent, { firstName: name }), name };
}

/** Returns the strings that must not be stored after `person` deletes their account. */
export const getPersonalTerms = ({ name, email, handles = [] }) => [
  ...name.split(' '),
  email,
  ...handles,
];

/** Also runs the delivery trigger's body, so that previews and notices exist on return. */
async function sendMessage(conversationId, sender, body) {
  const message = await writeMessage(conversationId, sender, body);
  await deliverMessage({ now: new Date(), services: {} }, message);
  return message.id;
}

async function addTeamHistory({ parent, coach }, child, signature) {
  const team = await newTeam({ coach });
  await joinTeam(team, parent, [child.id]);
  await invite(await newTeam({ coach }), parent.email);
  await ref(medicalNotesPath(team.id), child.id).set({
    id: child.id,
    contactName: parent.name,
    contactPhone: '+15125550134',
    allergies: `${child.name} carries an EpiPen.`,
  });

  const eventId = await addEvent(coach, team.id);
  const dutyId = freshId();
  await parent.call('answerEvent', { eventId, childId: child.id, answer: 'going' });
  await parent.call('saveAnswerNote', { eventId, childId: child.id, text: signature });
  await parent.call('offerRide', { eventId, seats: 2, note: signature });
  await parent.call('takeSeat', { eventId, driverId: parent.uid, childId: child.id });
  await coach.call('addDuty', { eventId, dutyId, label: 'Snacks' });
  await parent.call('claimDuty', { eventId, dutyId });

  const pastEventId = await addEvent(coach, team.id, { day: getDayFromToday(-2) });
  const [player] = await readAll(collection('rosters').where('childId', '==', child.id));
  await coach.call('markAttendance', {
    eventId: pastEventId,
    marks: [{ playerId: player.id, mark: 'present' }],
  });
  await coach.call('billRoster', {
    billingId: freshId(),
    teamId: team.id,
    items: [{ label: `Dues for ${child.name}, to ${coach.name}`, amountCents: 15000 }],
    dueDate: getDayFromToday(14),
    methods: ['venmo', 'cashapp', 'zelle', 'check'],
  });
  return { teamId: team.id, eventId };
}

async function addProgramHistory({ parent, coach }, child, signature) {
  const listingId = await newProgram(coach);
  const input = { listingId, childIds: [child.id], note: signature };
  const [registrationId] = (await parent.call('registerChildren', input)).registrationIds;
  await coach.call('decideRegistration', { registrationId, decision: 'accept' });
}

async function addTrainingHistory({ parent, trainer }, child, signature, day) {
  const options = { day, note: signature };
  const bookingId = await createConfirmedBooking(trainer, parent, child.id, {
    ...options,
    time: '09:00',
  });
  await bookingDevActions.finishBooking(bookingId);
  await parent.call('submitReview', { bookingId, stars: 5, text: `${signature} ${parent.email}` });
  await trainer.call('replyToReview', {
    bookingId,
    reply: `Thanks, ${parent.name} and ${child.name}!`,
  });
  return createRequestedBooking(trainer, parent, child.id, { ...options, time: '12:00' });
}

async function addMediaHistory({ parent, mediaPro }, child, signature, day) {
  const options = { day, note: signature, time: '15:00' };
  const bookingId = await createConfirmedBooking(mediaPro, parent, child.id, options);
  await bookingDevActions.finishBooking(bookingId);
  const file = await prepareDeliveryInput(mediaPro, bookingId, { name: `${child.name}.svg` });
  await mediaPro.call('deliverFile', file);
  await mediaPro.call('captionDeliveredFile', {
    itemId: file.itemId,
    caption: `${child.name} with ${parent.name}`,
  });
}

async function addMessageHistory({ parent, coach, trainer, admin }, child, signature) {
  const { conversationId } = await parent.call('startConversation', { userId: trainer.uid });
  await sendMessage(conversationId, parent, `${signature} Write to ${parent.email}.`);
  const introduction = `This is ${getPersonalTerms(trainer).join(', ')}.`;
  const messageId = await sendMessage(conversationId, trainer, introduction);

  const reportId = freshId();
  const report = { reportId, kind: 'message', targetId: messageId, conversationId };
  await parent.call('submitReport', { ...report, reason: 'other', note: signature });
  await admin.call('decideReport', {
    reportId,
    outcome: 'dismissed',
    note: `${trainer.name} did nothing wrong.`,
  });

  const login = { uid: await createChildLogin(parent, child.id), email: '' };
  await requestSignInCode(parent, child.id);
  await parent.call('setChildPermission', {
    childId: child.id,
    permission: 'msgCoaches',
    allowed: true,
  });
  const childChat = await callAt(Date.now(), login)('startConversation', { userId: coach.uid });
  await sendMessage(childChat.conversationId, coach, `This is ${coach.name}.`);
  await sendMessage(childChat.conversationId, login, `This is ${child.name}.`);
  return login.uid;
}

let nextBookingDayOffset = 3;

/** Creates records for `child` in every area. The invoices are left open. */
export async function addHistory(adults, child) {
  const signature = `From ${adults.parent.name}, for ${child.name}.`;
  const day = getDayFromToday(nextBookingDayOffset++);
  const [{ teamId, eventId }, futureBookingId] = await Promise.all([
    addTeamHistory(adults, child, signature),
    addTrainingHistory(adults, child, signature, day),
    addMediaHistory(adults, child, signature, day),
  ]);
  await addProgramHistory(adults, child, signature);
  const loginUserId = await addMessageHistory(adults, child, signature);
  await inviteGuardian(adults.parent, adults.trainer.email, [child.id]);
  return { teamId, eventId, futureBookingId, loginUserId };
}

/** Marks the open invoices of `pros` as paid. Program fees are voided: prepayment blocks deletion. */
export async function settleInvoices(pros) {
  for (const pro of pros) {
    const query = collection('invoices')
      .where('issuerId', '==', pro.uid)
      .where('status', '==', 'open');
    for (const { id, registrationId } of await readAll(query)) {
      if (registrationId) await pro.call('voidInvoice', { invoiceId: id });
      else await pro.call('markInvoicePaid', { invoiceId: id, method: 'venmo' });
    }
  }
}

/** Creates the notice that a task from before the erasure of `subject` would. */
export const createLateNotice = (recipient, subject) =>
  notify({ now: later(new Date(), -hourMs) }, [recipient.uid], {
    key: freshId(),
    topic: 'bookings',
    title: `A booking with ${subject.name}`,
    body: '',
    path: '/',
    aboutIds: [subject.id],
  });
