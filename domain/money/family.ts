import type { Child } from '../../data/family/records';
import type { Client, Invoice } from '../../data/money/records';
import type { RosterEntry } from '../../data/teams/records';

export const getChildFields = (
  children: readonly Child[],
): Pick<Invoice, 'childIds' | 'childNames'> => ({
  childIds: children.map((child) => child.id),
  childNames: Object.fromEntries(children.map((child) => [child.id, child.firstName])),
});

/** The guardians common to all `children`, so that no reader sees a child they do not guard. */
export function getInvoiceGuardianIds(payerId: string, children: readonly Child[]): string[] {
  const shared = children[0]?.guardianIds.filter((adultId) =>
    children.every((child) => child.guardianIds.includes(adultId)),
  );
  return shared?.length ? shared : [payerId];
}

/** The clients that have any of `childIds`, each reduced to those children. */
export const filterClientsByChildren = (
  childIds: readonly string[],
  clients: readonly Client[],
): Client[] =>
  clients.flatMap((client) => {
    const named = Object.entries(client.childNames).filter(([id]) => childIds.includes(id));
    if (named.length === 0) return [];
    return { ...client, childIds: named.map(([id]) => id), childNames: Object.fromEntries(named) };
  });

export type BillablePlayer = RosterEntry & { childId: string; parentId: string };

/** Active players whose family has joined, other than the coach's own children. */
export const getBillablePlayers = (roster: readonly RosterEntry[], coachId: string) =>
  roster.filter(
    (player): player is BillablePlayer =>
      player.status === 'active' &&
      player.childId !== null &&
      player.parentId !== null &&
      player.parentId !== coachId,
  );
