import { ref } from '../../../../functions/core/store';
import { test } from '../../../support/browser';
import { newClient, sendInvoice } from '../../../support/money';
import { addChild, newParent, password } from '../../../support/people';

test('a parent erases a child', async ({ open }) => {
  const parent = await newParent();
  const phone = await open(parent, { path: `/child/${await addChild(parent)}` });
  await phone.tap('Erase Robin’s data');
  await phone.tap('Erase for good');
  await phone.tab('Family');
  await phone.expectText('Who’s playing?');
});

test('a suspended parent erases a child', async ({ open }) => {
  const parent = await newParent();
  await addChild(parent);
  await ref('users', parent.uid).update({ suspendedAt: new Date() });
  const phone = await open(parent);
  await phone.expectText('This account is suspended', 'Export Robin’s data');
  await phone.audit('suspended-parent');
  await phone.tap('Erase Robin’s data');
  await phone.tap('Erase for good');
  await phone.expectNoText('Export Robin’s data');
});

test('a parent deletes their account after entering the password again', async ({ open }) => {
  const parent = await newParent();
  await addChild(parent);
  const phone = await open(parent);
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.expectText('Robin’s profile and data are erased.');
  await phone.fill({ 'Your password': 'wrong-password' });
  await phone.tap('Delete my account');
  await phone.expectText('That’s not your current password.');
  await phone.audit('delete-account');
  await phone.fill({ 'Your password': password });
  await phone.tap('Delete my account');
  await phone.tap('Delete for good');
  await phone.expectText('Your account was deleted');

  await phone.tap('Sign in');
  await phone.fill({ Email: parent.email, Password: password });
  await phone.tap('Sign in');
  await phone.expectText('That email and password don’t match.');
});

test('an open invoice blocks a pro’s deletion until it is void', async ({ open }) => {
  const { pro, parent } = await newClient();
  const invoiceId = await sendInvoice(pro, parent);
  const phone = await open(pro);
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.expectText('Settle or void 1 invoice first');
  await phone.audit('deletion-blocked');
  await phone.tap(/invoice to Pat Lee/);
  await phone.expectText('Spring dues');
  await pro.call('voidInvoice', { invoiceId });
  await phone.tap('Back');
  await phone.expectText('If you have a plan, cancel it first.', 'Delete my account');
});
