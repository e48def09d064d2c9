/** Computes and writes a conversation's membership from a spec. */
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { Block, Conversation, Member, MemberRole } from '../../data/messages/records';
import type { TaskStep } from '../../data/tasks';
import { standingOf } from '../../domain/account/standing';
import { chunked, unique } from '../../domain/lists';
import type { Context } from '../core/context';
import { collection, read, readAll, readByIds, ref } from '../core/store';
import { runTransactionWithTask } from '../core/tasks';
import { listClearUnreadSteps } from './inboxes';

export interface Participant {
  userId: string;
  role: MemberRole;
}

/** A conversation's desired state, derived from its booking, team or users. */
export interface ConversationSpec
  extends
    Pick<Conversation, 'kind'>,
    Partial<Pick<Conversation, 'refId' | 'title' | 'permission' | 'childIds'>> {
  /** A user listed more than once gets the first role that their standing allows. */
  participants: Participant[];
  /** The conversation is closed while every guardian in one of these lists is suspended. */
  guardianIdsByChild?: string[][];
  isEnded?: boolean;
}

/** Resolves to null to leave the conversation unchanged. */
export type SpecLoader = (
  tx: Transaction | undefined,
  existing: Conversation | undefined,
) => Promise<ConversationSpec | null>;

export interface ConversationSource {
  id: string;
  loadSpec: SpecLoader;
}

const conversationsPerTransaction = 20;

export const buildParticipants = (role: MemberRole, userIds: readonly string[]): Participant[] =>
  userIds.map((userId) => ({ userId, role }));

/** Returns the current members and the barred pros, each with their stored role. */
export const listParticipants = ({ members, memberIds, barredIds }: Conversation): Participant[] =>
  [...memberIds, ...barredIds].flatMap((userId) => {
    const member = members[userId];
    return member ? [{ userId, role: member.role }] : [];
  });

export const listUserIds = (participants: Participant[]): string[] =>
  unique(participants.map(({ userId }) => userId));

/** Loads the participants' details, leaving out deleted users and barred pros. */
async function loadActiveMembers({ now }: Context, participants: Participant[], tx?: Transaction) {
  const [users, pros] = await Promise.all([
    readByIds('users', listUserIds(participants), tx),
    readByIds('proProfiles', listUserIds(participants.filter(({ role }) => role === 'pro')), tx),
  ]);
  const barredIds = pros.filter((pro) => standingOf(pro, now) === 'barred').map(({ id }) => id);
  const allowed = participants.filter(
    ({ userId, role }) => role !== 'pro' || !barredIds.includes(userId),
  );
  const activeMembers = new Map<string, Member>();
  for (const { id, name, photoUrl, child, deletedAt } of users) {
    const role = allowed.find(({ userId }) => userId === id)?.role;
    if (!role || deletedAt) continue;
    activeMembers.set(id, { name, photoUrl, role, childId: child?.childId ?? null });
  }
  const suspendedIds = users.filter(({ suspendedAt }) => suspendedAt).map(({ id }) => id);
  return { activeMembers, barredIds, suspendedIds };
}

/** Blocks close only direct conversations and booking threads. */
const isBlockable = ({ kind }: ConversationSpec) => kind === 'direct' || kind === 'booking';

async function readParticipantBlocks(spec: ConversationSpec, tx?: Transaction): Promise<Block[]> {
  const userIds = listUserIds(spec.participants);
  if (!isBlockable(spec) || spec.isEnded || userIds.length < 2) return [];
  return readAll(collection('blocks').where('ownerId', 'in', userIds), tx);
}

/** Ignores a block between two guardians, which must not close their child's conversation. */
function hasBlockBetween(members: Map<string, Member>, blocks: Block[]): boolean {
  const isGuardian = (userId: string) => members.get(userId)?.role === 'guardian';
  return blocks
    .filter(({ ownerId, blockedId }) => members.has(ownerId) && members.has(blockedId))
    .some(({ ownerId, blockedId }) => !(isGuardian(ownerId) && isGuardian(blockedId)));
}

/** A suspended guardian cannot read a conversation, and so cannot supervise it. */
const isSupervised = ({ guardianIdsByChild = [] }: ConversationSpec, suspendedIds: string[]) =>
  guardianIdsByChild.every((guardianIds) => guardianIds.some((id) => !suspendedIds.includes(id)));

function getClosedReason(spec: ConversationSpec, members: Map<string, Member>, blocks: Block[]) {
  if (spec.isEnded) return 'ended';
  if (!isBlockable(spec)) return null;
  const isProMissing = spec.participants.some(
    ({ userId, role }) => role === 'pro' && !members.has(userId),
  );
  if (isProMissing || members.size < 2) return 'ended';
  return hasBlockBetween(members, blocks) ? 'blocked' : null;
}

/** Returns the conversation `id` as `spec` describes it, keeping the history of `existing`. */
export async function composeConversation(
  context: Context,
  { id, spec, existing }: { id: string; spec: ConversationSpec; existing?: Conversation },
  tx?: Transaction,
): Promise<Conversation> {
  const { kind, refId = null, title = '', permission = null, childIds = [] } = spec;
  const [{ activeMembers, barredIds, suspendedIds }, blocks] = await Promise.all([
    loadActiveMembers(context, spec.participants, tx),
    readParticipantBlocks(spec, tx),
  ]);
  const namedMembers = [...activeMembers].filter(
    ([, { role }]) => kind !== 'announcement' || role !== 'child',
  );
  const members = { ...existing?.members, ...Object.fromEntries(namedMembers) };
  return {
    id,
    kind,
    refId,
    title,
    permission,
    childIds,
    members,
    barredIds,
    memberIds: [...activeMembers.keys()],
    referencedIds: unique([...Object.keys(members), ...childIds]).sort(),
    closedReason: isSupervised(spec, suspendedIds)
      ? getClosedReason(spec, activeMembers, blocks)
      : 'ended',
    lastMessage: existing?.lastMessage ?? null,
    activeAt: existing?.activeAt ?? context.now,
  };
}

/** Returns the stored conversation and its replacement, or null if no write is needed. */
async function computeChange(
  context: Context,
  { id, loadSpec }: ConversationSource,
  tx?: Transaction,
) {
  const existing = await read(ref('conversations', id), tx);
  const spec = await loadSpec(tx, existing);
  if (!spec) return null;
  const updated = await composeConversation(context, { id, spec, existing }, tx);
  return isDeepStrictEqual(existing, updated) ? null : { existing, updated };
}

/** Writes each `updated` in `tx`. Returns the follow-up steps for the members that they remove. */
export function stageConversations(
  tx: Transaction,
  changes: { existing?: Conversation; updated: Conversation }[],
): TaskStep[] {
  for (const { updated } of changes) tx.set(ref('conversations', updated.id), updated);
  return listClearUnreadSteps(
    changes.map(({ existing, updated }) => ({
      conversationId: updated.id,
      userIds: existing?.memberIds.filter((id) => !updated.memberIds.includes(id)) ?? [],
    })),
  );
}

const saveConversations = (context: Context, sources: ConversationSource[]): Promise<void> =>
  runTransactionWithTask(context, async (tx) => {
    const changes = await Promise.all(sources.map((source) => computeChange(context, source, tx)));
    const neededChanges = changes.filter((change) => change !== null);
    return stageConversations(tx, neededChanges);
  });

/** Creates or updates the conversation `id` in a transaction. Idempotent. */
export const saveConversation = (context: Context, id: string, loadSpec: SpecLoader) =>
  saveConversations(context, [{ id, loadSpec }]);

/** Like `saveConversation` for each of `sources`, but takes no locks for those already up to date. */
export async function syncConversations(
  context: Context,
  sources: ConversationSource[],
): Promise<void> {
  for (const chunk of chunked(sources, conversationsPerTransaction)) {
    const changes = await Promise.all(chunk.map((source) => computeChange(context, source)));
    const staleSources = chunk.filter((_, index) => changes[index] !== null);
    if (staleSources.length > 0) await saveConversations(context, staleSources);
  }
}
