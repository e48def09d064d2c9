import { adultRoles } from '../../../data/account/records';
import { Refusal } from '../../../data/refusal';
import { unique } from '../../../domain/lists';
import { handler } from '../../core/handler';
import { db, notFound, read, readByIds, ref } from '../../core/store';
import { reportables } from './reportables';

export const submitReport = handler(
  'submitReport',
  { roles: [...adultRoles, 'child'], limit: { perHour: 30 } },
  async (context, { reportId, conversationId = null, ...report }) => {
    const { caller, now } = context;
    const target = { targetId: report.targetId, conversationId };
    const { accusedId, evidence } = await reportables[report.kind].inspect(context, target);
    if (accusedId === caller.id) throw new Refusal('own-content', 'You can’t report yourself.');

    const people = await readByIds(
      'users',
      unique([caller.id, accusedId, ...evidence.map((one) => one.authorId)].filter(Boolean)),
    );
    const accused = people.find(({ id }) => id === accusedId);
    if (!accused) throw notFound('person');

    await db.runTransaction(async (tx) => {
      const existing = await read(ref('reports', reportId), tx);
      if (existing?.reporterId === caller.id) return;
      if (existing) throw notFound('report');
      tx.create(ref('reports', reportId), {
        ...report,
        ...target,
        id: reportId,
        reporterId: caller.id,
        reporterName: caller.name,
        fromChild: caller.role === 'child',
        accusedId,
        accusedName: accused.name,
        evidence,
        aboutIds: people.flatMap(({ id, child }) => (child ? [id, child.childId] : [id])),
        status: 'open',
        createdAt: now,
      });
    });
  },
);
