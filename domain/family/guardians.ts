import type { Child } from '../../data/family/records';

/** The owning parent and three more. */
export const maxGuardians = 4;
export const maxChildren = 15;
export const guardianInvitationDays = 14;

type Guardians = Pick<Child, 'guardianIds' | 'guardianNames'>;

export const canAddGuardian = ({ guardianIds }: Guardians): boolean =>
  guardianIds.length < maxGuardians;

export const includeGuardian = (child: Guardians, uid: string, name: string): Guardians => ({
  guardianIds: [...child.guardianIds, uid],
  guardianNames: { ...child.guardianNames, [uid]: name },
});

export const excludeGuardian = (child: Guardians, uid: string): Guardians => ({
  guardianIds: child.guardianIds.filter((id) => id !== uid),
  guardianNames: Object.fromEntries(
    Object.entries(child.guardianNames).filter(([id]) => id !== uid),
  ),
});
