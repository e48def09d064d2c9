import { z } from 'zod';
import { email, mediaUrl, requiredText, sports, text, timeZone, typedCents, zip } from '../fields';

/** A handle as people paste it: with its sign, or as the link to their page. */
const handle = (decoration: RegExp, shape: RegExp, message: string) =>
  text(120)
    .transform((typed) => typed.replace(decoration, ''))
    .refine((name) => name === '' || shape.test(name), message)
    .default('');

/** A number copied from iOS Contacts has invisible direction marks and non-breaking hyphens. */
const normalizePastedText = (typed: string) =>
  typed.replace(/[\u202a-\u202e]/g, '').replace(/\u2011/g, '-');

const isPhoneNumber = (typed: string) => /^(\+?1)?[2-9]\d{9}$/.test(typed.replace(/[\s().-]/g, ''));

export const paymentMethods = z
  .object({
    card: z.boolean().default(false),
    zelle: text(120)
      .transform(normalizePastedText)
      .refine(
        (typed) => typed === '' || isPhoneNumber(typed) || email.safeParse(typed).success,
        'Enter the email or US phone number that you use with Zelle.',
      )
      .default(''),
    cashapp: handle(
      /^((https?:\/\/)?cash\.app\/)?\$?/i,
      /^[\w-]{1,20}$/,
      'Enter your $cashtag, up to 20 letters and numbers.',
    ),
    venmo: handle(
      /^((https?:\/\/)?(\w+\.)?venmo\.com\/(u\/)?)?@?/i,
      /^[\w-]{5,30}$/,
      'Enter your Venmo username: 5 to 30 letters, numbers, - or _.',
    ),
    checkPayee: text(120).default(''),
  })
  .refine((methods) => Object.values(methods).some(Boolean), {
    path: ['venmo'],
    error: 'Add at least one way for families to pay you.',
  });

export const bio = text(1000);

export const personFields = z.object({ name: requiredText(80, 'Enter your name.'), zip, sports });

export const profileForm = personFields.extend({
  photoUrl: mediaUrl.nullable(),
  pro: z
    .object({ bio, ratesCents: typedCents, paymentMethods, timeZone: timeZone.optional() })
    .nullable(),
});

export type TypedProfile = z.input<typeof profileForm>;
export type Profile = z.output<typeof profileForm>;

export const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use 128 characters or fewer.');

export const signUpForm = z.object({ email, password: newPassword });
export const signInForm = z.object({ email, password: z.string().min(1, 'Enter your password.') });
export const resetForm = z.object({ email });

export type Credentials = z.output<typeof signInForm>;
