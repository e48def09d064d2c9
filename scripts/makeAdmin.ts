/** For operators: `npm run make-admin -- EMAIL "Full Name"`. See docs/deploying.md. */
import { makeAdmin } from '../functions/admin/makeAdmin';
import { runScript } from './runCommand';

runScript(async () => {
  const [email, name, ...extraArgs] = process.argv.slice(2);
  if (!email || !name || extraArgs.length > 0)
    throw new Error('Usage: npm run make-admin -- EMAIL "Full Name"');
  const passwordLink = await makeAdmin(email, name, new Date());
  console.log(`${name} is an admin. They choose their password here:\n${passwordLink}`);
});
