import { digest } from '../../functions/core/digest';
import { actAs } from '../actAs';
import { moneyDevActions } from '../functions/money';
import { emailOf } from './cast';

async function seedChildLogin() {
  const dana = actAs('dana');
  await dana('createChildLogin', { childId: 'maya', consented: true });
  await dana('confirmConsentByCard', {
    cardCheckId: await moneyDevActions.approveCardCheck('dana'),
  });
  for (const permission of ['calendar', 'announcements', 'msgCoaches', 'media'] as const) {
    await dana('setChildPermission', { childId: 'maya', permission, allowed: true });
  }
}

async function seedSecondGuardian() {
  const token = digest('guardian/maya/sam').slice(0, 48);
  await actAs('dana')('inviteGuardian', { token, email: emailOf('sam'), childIds: ['maya'] });
  await actAs('sam')('acceptGuardianInvitation', { token });
}

export async function seedFamily(): Promise<void> {
  await seedChildLogin();
  await seedSecondGuardian();
}
