import type { Child } from '../../data/family/records';
import type { Client, Invoice } from '../../data/money/records';
import type { RosterEntry } from '../../data/teams/records';
import { getSharedGuardianIds } from '../booking/sides';

export const getChildFields = (
  children: readonly Child[],
): Pick<Invoice, 'childIds' | 'childNames'> => ({
  childIds: children.map((child) => child.id),
  childNames: Object.fromEntries(children.map((child) => [child.id, child.firstName])),
});

/**
 * The guardians common to all `children`, so that no reader sees a child they do not guard.
 * Excludes `issuerId`: a coach who guards a player cannot pay their own invoice.
 */
export function getInvoiceGuardianIds(
  { issuerId, payerId }: Pick<Invoice, 'issuerId' | 'payerId'>,
  children: Child[],
): string[] {
  const guardianIds = getSharedGuardianIds(children).filter((id) => id !== issuerId);
  return guardianIds.length > 0 ? guardianIds : [payerId];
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

/** How many children the total of an invoice or a booking covers. */
export const countBilledChildren = ({
  childIds,
  erasedChildCount = 0,
}: Pick<Invoice, 'childIds' | 'erasedChildCount'>): number => childIds.length + erasedChildCount;
