import { z } from 'zod';
import type { Mail, Mailer } from '../../functions/core/context';
import { db } from '../../functions/core/store';
import { authUrl, projectId } from '../project';

const sent = () => db.collection('devMail');

/** Keeps mail where the dev panel and the tests can read it. */
export const mailbox: Mailer = {
  async send(mail) {
    await sent().add({ ...mail, sentAt: Date.now() });
  },
};

const authMail = z.object({
  oobCodes: z.array(z.object({ email: z.string(), oobLink: z.string() })),
});

/** Firebase sends password resets itself; its emulator only lists them. */
async function passwordResets(): Promise<Mail[]> {
  const response = await fetch(`${authUrl}/emulator/v1/projects/${projectId}/oobCodes`);
  return authMail
    .parse(await response.json())
    .oobCodes.map(({ email, oobLink }) => ({
      to: email,
      subject: 'Reset your password',
      text: oobLink,
    }))
    .reverse();
}

/** Newest first, for one address or for all. */
export async function readMail(to?: string): Promise<Mail[]> {
  const mail = to ? sent().where('to', '==', to) : sent();
  const { docs } = await mail.orderBy('sentAt', 'desc').limit(30).get();
  const resets = (await passwordResets()).filter((reset) => !to || reset.to === to);
  return [...docs.map((one) => one.data() as Mail), ...resets];
}
