import { getClientId } from '../../data/money/records';
import { requireNotBarred } from '../account/standing';
import { handler } from '../core/handler';
import { notFound, read, ref } from '../core/store';

export const isRegular = async (proId: string, parentId: string): Promise<boolean> =>
  Boolean(await read(ref('regulars', getClientId(proId, parentId))));

export const setAutoConfirm = handler(
  'setAutoConfirm',
  { roles: ['trainer'] },
  async (context, { parentId, on }) => {
    const proId = context.caller.id;
    const id = getClientId(proId, parentId);
    const [client] = await Promise.all([read(ref('clients', id)), requireNotBarred(context)]);
    if (on && !client) throw notFound('client');
    await (on ? ref('regulars', id).set({ id, proId, parentId }) : ref('regulars', id).delete());
  },
);
