import {
  getAnnouncementsId,
  getMessagesPath,
  getReadMarksPath,
  getTeamChatId,
} from '../../data/messages/ids';
import { hourMs, later } from '../../domain/time';
import { digest } from '../../functions/core/digest';
import { db, read, ref } from '../../functions/core/store';
import { actAs } from '../actAs';

type SampleMessage = [hoursAgo: number, senderId: string, body: string];

const getPastInstant = (hoursAgo: number) => later(new Date(), -hoursAgo * hourMs);

/** Messages and read marks have no server call: the app also writes them directly. */
async function seedThread(
  conversationId: string,
  messages: SampleMessage[],
  hoursSinceRead: Record<string, number>,
) {
  const batch = db.batch();
  for (const [id, hoursAgo] of Object.entries(hoursSinceRead)) {
    batch.set(ref(getReadMarksPath(conversationId), id), { id, readAt: getPastInstant(hoursAgo) });
  }
  for (const [hoursAgo, senderId, body] of messages) {
    const id = digest(conversationId + body).slice(0, 20);
    const sentAt = getPastInstant(hoursAgo);
    const message = { id, conversationId, senderId, body, mediaUrl: null, sentAt };
    batch.set(ref(getMessagesPath(conversationId), id), message);
  }
  await batch.commit();
}

async function startDirectConversation(callerId: string, userId: string) {
  return (await actAs(callerId)('startConversation', { userId })).conversationId;
}

async function seedTeamThreads() {
  await seedThread(
    getAnnouncementsId('cedar-hawks'),
    [
      [
        240,
        'renee',
        'Welcome to the season, Hawks! Every player needs shin guards, a size 4 ball and a full water bottle at each practice.',
      ],
      [75, 'renee', 'The north lot is being repaved this month. Please park by the tennis courts.'],
      [
        3,
        'renee',
        'Team photos are before our next home game. Please come 30 minutes early, in the green jersey.',
      ],
    ],
    { dana: 70, omar: 2, grace: 1, luis: 200, sam: 70 },
  );
  await seedThread(
    getTeamChatId('cedar-hawks'),
    [
      [
        28,
        'grace',
        'Did anyone pick up a blue water bottle with a whale sticker? Elsa is heartbroken.',
      ],
      [27.6, 'luis', 'It came home in Mateo’s bag. We’ll bring it to practice.'],
      [27.5, 'grace', 'You’re a hero. Thank you!'],
      [5, 'renee', 'I could use two grown-ups to help move the goals before the next game.'],
      [4.8, 'omar', 'Count me in.'],
    ],
    { dana: 4, omar: 4, grace: 20, luis: 4, renee: 4.9, sam: 4 },
  );
  await seedThread(
    getAnnouncementsId('creek-cubs'),
    [[98, 'walt', 'Use the side door of the gym from now on. Indoor shoes only, please.']],
    { dana: 90 },
  );
}

async function seedParentThreads() {
  const carpool = { groupId: 'carpool', title: 'Practice carpool', userIds: ['omar', 'grace'] };
  const { conversationId } = await actAs('dana')('createGroup', carpool);
  await seedThread(
    conversationId,
    [
      [52, 'dana', 'I can drive to practice this week if someone takes the trip home.'],
      [51, 'omar', 'I’ll do pickup. I have room for three.'],
      [50.5, 'grace', 'Perfect. Next week is on me.'],
    ],
    { dana: 50, omar: 50, grace: 50 },
  );
  await seedThread(
    await startDirectConversation('dana', 'marcus'),
    [
      [26, 'dana', 'Maya loved the last session. Is there anything she can practice at home?'],
      [1.1, 'marcus', 'She’s doing great. Ten minutes of wall passes a day, left foot only.'],
      [1, 'marcus', 'If she gets to twenty in a row, we’ll start on volleys.'],
    ],
    { dana: 26, marcus: 1 },
  );
}

async function seedChildThread() {
  const mayaLoginId = (await read(ref('children', 'maya')))?.loginUserId;
  if (!mayaLoginId) throw new Error('seedFamily must create the login of child "maya" first.');
  await seedThread(
    await startDirectConversation(mayaLoginId, 'renee'),
    [
      [23, mayaLoginId, 'Coach can I try goalie next game?'],
      [22, 'renee', 'Yes! We’ll work on catching at practice, and the second half is yours.'],
    ],
    { dana: 21, sam: 21, renee: 21 },
  );
}

export async function seedMessages(): Promise<void> {
  await seedTeamThreads();
  await seedParentThreads();
  await seedChildThread();
}
