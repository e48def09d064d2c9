/** Schemas of the forms whose typed text is converted before it is saved or sent. */
import { z } from 'zod';
import { splitAddresses } from '../../domain/teams/addresses';
import { parsePhoneNumber } from '../../domain/teams/phoneNumber';
import { childFields } from '../family/calls';
import { email, text } from '../fields';
import { maxInviteesAtOnce, playerFields } from './calls';

const addressList = text(20_000)
  .transform(splitAddresses)
  .superRefine((addresses, context) => {
    const invalidAddress = addresses.find((address) => !email.safeParse(address).success);
    if (invalidAddress) context.addIssue(`“${invalidAddress}” is not an email address.`);
  })
  .refine(
    (addresses) => addresses.length <= maxInviteesAtOnce,
    `Invite up to ${maxInviteesAtOnce} addresses at a time.`,
  );

export const inviteFields = z.object({
  emails: addressList.refine((addresses) => addresses.length > 0, 'Enter an email address.'),
});

export const newPlayerFields = playerFields.extend({ emails: addressList });

export type NewPlayerFields = z.output<typeof newPlayerFields>;

export const newChildFields = childFields.omit({ sports: true });

export type NewChildFields = z.output<typeof newChildFields>;

const phoneMessage = 'Enter 10 digits, or start with + and the country code.';

export const medicalNoteFields = z
  .object({
    contactName: text(80),
    contactPhone: text(30)
      .transform((typed) => (typed === '' ? '' : parsePhoneNumber(typed)))
      .pipe(z.string(phoneMessage)),
    allergies: text(500),
  })
  .refine(({ contactName, contactPhone }) => !contactName || contactPhone, {
    path: ['contactPhone'],
    error: 'Enter a number where the coach can reach them.',
  })
  .refine(({ contactName, contactPhone }) => !contactPhone || contactName, {
    path: ['contactName'],
    error: 'Enter whose number this is.',
  });

export type MedicalNoteFields = z.output<typeof medicalNoteFields>;
