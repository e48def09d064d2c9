import { standingOf } from '../../domain/account/standing';
import type { Context } from '../core/context';
import { notify, type NoticeDraft } from '../core/notify';
import { read, ref } from '../core/store';

/** Notifies `proId` about a family, unless they are barred, which a late task may find. */
export async function notifyPro(
  context: Context,
  proId: string,
  notice: NoticeDraft,
): Promise<void> {
  const pro = await read(ref('proProfiles', proId));
  if (pro && standingOf(pro, context.now) !== 'barred') await notify(context, [proId], notice);
}
