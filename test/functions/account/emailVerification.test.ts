import { readMail } from '../../../dev/functions/mailbox';
import { expectRefusal } from '../../support/backend';
import { createChildLogin } from '../../support/family';
import { addChild, freshId, newParent } from '../../support/people';

test('a child’s code is not mailed to an unverified address', async () => {
  const parent = await newParent();
  const childId = await addChild(parent);
  await createChildLogin(parent, childId);

  const request = parent.callOverHttp('mailChildCode', { childId, requestId: freshId() });

  await expectRefusal('email-unverified', request);
  expect(await readMail(parent.email)).toEqual([]);
});
