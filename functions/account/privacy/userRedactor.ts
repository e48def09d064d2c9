import type { User } from '../../../data/account/records';
import { redactContacts, withoutName, type Redactor } from '../../../domain/withoutName';
import { read, ref } from '../../core/store';
import { readAuthEmail } from './authAccounts';

/** Returns the redactor of the name, email addresses and payment handles of `user`. */
export async function createUserRedactor({ id, name, knownEmails = [] }: User): Promise<Redactor> {
  const [email, pro] = await Promise.all([readAuthEmail(id), read(ref('proProfiles', id))]);
  const handles = Object.values(pro?.paymentMethods ?? {});
  const contacts = [email, ...knownEmails, ...handles].filter((value) => typeof value === 'string');
  // Contacts go first, because redacting a name inside an address would leave the rest of it.
  return (text) => withoutName(redactContacts(text, contacts), name);
}
