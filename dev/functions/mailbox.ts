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

const subjectsByRequestType: Record<string, string> = {
  PASSWORD_RESET: 'Reset your password',
  VERIFY_EMAIL: 'Verify your email',
  VERIFY_AND_CHANGE_EMAIL: 'Verify your new email',
  RECOVER_EMAIL: 'Your sign-in email was changed',
};

const authMail = z.object({
  oobCodes: z.array(
    z.object({
      requestType: z.string(),
      email: z.string(),
      newEmail: z.string().optional(),
      oobLink: z.string(),
    }),
  ),
});

/** Firebase Auth sends these itself. Its emulator only lists the links that are unused. */
async function readAuthMail(): Promise<Mail[]> {
  const response = await fetch(`${authUrl}/emulator/v1/projects/${projectId}/oobCodes`);
  return authMail
    .parse(await response.json())
    .oobCodes.map(({ requestType, email, newEmail, oobLink }) => ({
      to: newEmail ?? email,
      subject: subjectsByRequestType[requestType] ?? requestType,
      text: oobLink,
    }))
    .reverse();
}

/** The mail to one address, or to all: Firebase Auth's and then Pinnie's, each newest first. */
export async function readMail(to?: string): Promise<Mail[]> {
  const mail = to ? sent().where('to', '==', to) : sent();
  const { docs } = await mail.orderBy('sentAt', 'desc').limit(30).get();
  const unusedLinks = (await readAuthMail()).filter((link) => !to || link.to === to);
  return [...unusedLinks, ...docs.map((one) => one.data() as Mail)];
}
