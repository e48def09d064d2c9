import { adultRoles } from '../../../data/account/records';
import type { Child } from '../../../data/family/records';
import type { CallContext } from '../../core/context';
import { handler, requireNotSuspended } from '../../core/handler';
import type { ExportSections, Lifecycle } from '../../core/lifecycle';
import { read, readAll, ref } from '../../core/store';
import { queryManagedChildren, readChildAsParent } from '../../family/guardianship';
import { lifecycles } from '../../lifecycles';

async function collectSections(
  exportArea: (area: Lifecycle) => Promise<ExportSections> | undefined,
): Promise<ExportSections> {
  const sectionsByArea = await Promise.all(lifecycles().map(exportArea));
  return Object.fromEntries(sectionsByArea.flatMap((sections) => Object.entries(sections ?? {})));
}

const buildChildExport = async (child: Child): Promise<ExportSections> => ({
  profile: child,
  ...(await collectSections((area) => area.exportChild?.(child))),
});

async function buildAccountExport({ caller, signIn }: CallContext): Promise<ExportSections> {
  const [proProfile, children, areaSections] = await Promise.all([
    read(ref('proProfiles', caller.id)),
    readAll(queryManagedChildren(caller.id)),
    collectSections((area) => area.exportUser?.(caller)),
  ]);
  return {
    profile: { ...caller, email: signIn.email },
    proProfile,
    ...areaSections,
    children: await Promise.all(children.map(buildChildExport)),
  };
}

export const listManagedChildren = handler(
  'listManagedChildren',
  { roles: adultRoles, allowSuspended: true },
  async ({ caller }) => {
    const children = await readAll(queryManagedChildren(caller.id));
    return children.map(({ id, firstName }) => ({ id, firstName }));
  },
);

/** A suspended parent can export a child, but not the account: a pro's export names families. */
export const exportData = handler(
  'exportData',
  { roles: adultRoles, limit: { perHour: 20 }, allowSuspended: true },
  async (context, { childId }) => {
    if (!childId) requireNotSuspended(context.caller);
    const sections = childId
      ? await buildChildExport(await readChildAsParent(context, childId))
      : await buildAccountExport(context);
    return { json: JSON.stringify({ exportedAt: context.now, ...sections }, null, 2) };
  },
);
