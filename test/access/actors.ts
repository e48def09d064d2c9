/**
 * The columns of the access table. `getUid(row, ids)` returns the actor's uid, and `arrange(ids)`
 * puts the fixture's account in the actor's state. `arrange` changes only the account's own
 * documents, so a denial never depends on a later cleanup of teams, bookings or conversations.
 */
import { proRoles } from '../../data/account/records';
import { noPermissions } from '../../data/family/records';
import { dayMs, later } from '../../domain/time';
import { ref } from '../../functions/core/store';

const yesterday = later(new Date(), -dayMs);

const defineUser = (uid) => ({ getUid: () => uid });

/** The pro who owns the row's data. The fixture's pros have their role as uid. */
const definePro = ({ profile, user }) => ({
  getUid: (row) => row.pro,
  async arrange() {
    for (const uid of proRoles) {
      if (profile) await ref('proProfiles', uid).update(profile);
      if (user) await ref('users', uid).update(user);
    }
  },
});

/** The owner's child, with only the permissions in `enabled` turned on. */
const defineChild = (enabled) => ({
  getUid: (_, ids) => ids.childLogin,
  async arrange(ids) {
    const permissions = { ...noPermissions, ...enabled };
    await ref('users', ids.childLogin).update('child.permissions', permissions);
    await ref('children', 'child').update({ permissions });
  },
});

export const actors = {
  signedOut: defineUser(null),
  /** Signed in, with no profile yet. */
  newcomer: defineUser('newcomer'),
  stranger: defineUser('stranger'),
  strangerPro: { getUid: (row) => `stranger-${row.pro}` },
  /** Has every permission on. */
  strangerChild: { getUid: (_, ids) => ids.strangerChildLogin },

  owner: defineUser('owner'),
  guardian: defineUser('guardian'),
  teammateParent: defineUser('teammate-parent'),
  assistant: defineUser('assistant'),

  childWithNothing: defineChild({}),
  childWithCalendar: defineChild({ calendar: true }),
  childWithAnnouncements: defineChild({ announcements: true }),
  childWithMsgTeammates: defineChild({ msgTeammates: true }),
  childWithMsgCoaches: defineChild({ msgCoaches: true }),
  childWithMedia: defineChild({ media: true }),

  clearPro: definePro({}),
  notStartedPro: definePro({ profile: { verifyStatus: 'not_started' } }),
  pendingPro: definePro({ profile: { verifyStatus: 'pending' } }),
  lapsedPro: definePro({ profile: { trialEndsAt: yesterday } }),
  rejectedPro: definePro({ profile: { verifyStatus: 'rejected' } }),
  suspendedPro: definePro({
    profile: { suspendedAt: yesterday },
    user: { suspendedAt: yesterday },
  }),
  suspendedOwner: {
    ...defineUser('owner'),
    arrange: () => ref('users', 'owner').update({ suspendedAt: yesterday }),
  },
  /** Has every permission on. */
  suspendedChildLogin: {
    getUid: (_, ids) => ids.childLogin,
    arrange: (ids) => ref('users', ids.childLogin).update({ suspendedAt: yesterday }),
  },

  deletedPro: definePro({ user: { deletedAt: yesterday } }),
  deletedOwner: {
    ...defineUser('owner'),
    arrange: () => ref('users', 'owner').update({ deletedAt: yesterday }),
  },
  deletedChildLogin: {
    getUid: (_, ids) => ids.childLogin,
    arrange: (ids) => ref('users', ids.childLogin).delete(),
  },

  admin: defineUser('moderator'),
};

export const everyone = Object.keys(actors);
export const guardians = ['owner', 'guardian'];
export const ownChild = everyone.filter((name) => name.startsWith('childWith'));

/** Can read families' data, cancel and settle. */
export const unbarredPros = ['clearPro', 'notStartedPro', 'pendingPro', 'lapsedPro'];
/** Can manage data that concerns no family. */
export const activePros = [...unbarredPros, 'rejectedPro'];

export const teamParents = [...guardians, 'teammateParent'];
export const teamStaff = [...unbarredPros, 'assistant'];
/** Can contact families. */
export const clearStaff = ['clearPro', 'assistant'];

export const adults = [...teamParents, ...activePros, 'assistant', 'stranger', 'strangerPro'];
