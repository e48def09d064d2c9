import { GrpcStatus } from 'firebase-admin/firestore';
import { adultRoles } from '../../../data/account/records';
import { Refusal } from '../../../data/refusal';
import { unique } from '../../../domain/lists';
import { handler } from '../../core/handler';
import { failedWith, notFound, read, ref } from '../../core/store';
import { readPerson } from './people';
import { reportables } from './reportables';

export const submitReport = handler(
  'submitReport',
  { roles: [...adultRoles, 'child'], limit: { perHour: 30 } },
  async (context, { reportId, conversationId = null, ...report }) => {
    const { caller, now } = context;
    const target = { targetId: report.targetId, conversationId };
    const { accusedId, evidence } = await reportables[report.kind].inspect(context, target);
    const otherAuthorIds = unique(evidence.map(({ authorId }) => authorId)).filter(
      (id) => id !== '' && id !== accusedId && id !== caller.id,
    );
    const people = await Promise.all([accusedId, ...otherAuthorIds].map((id) => readPerson(id)));
    const [accused] = people;
    if (!accused) throw notFound('person');
    if (accused.userId === caller.id)
      throw new Refusal('own-content', 'You can’t report yourself.');
    const aboutIds = [
      caller.id,
      caller.child?.childId,
      ...people.flatMap((person) => [person?.userId, person?.childId]),
    ].filter((id) => typeof id === 'string');

    try {
      await ref('reports', reportId).create({
        ...report,
        ...target,
        id: reportId,
        reporterId: caller.id,
        reporterName: caller.name,
        fromChild: caller.role === 'child',
        accusedId: accused.userId,
        accusedName: accused.name,
        evidence,
        aboutIds: unique(aboutIds),
        status: 'open',
        createdAt: now,
      });
    } catch (error) {
      if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
      const existing = await read(ref('reports', reportId));
      if (existing?.reporterId !== caller.id) throw notFound('report');
      if (existing.reason !== report.reason || existing.note !== report.note) {
        const message = 'Your report was sent before your last edits. Go back to send another.';
        throw new Refusal('already-sent', message);
      }
    }
  },
);
