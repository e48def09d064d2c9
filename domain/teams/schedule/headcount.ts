import { answerLabels, type Answer, type TeamEvent } from '../../../data/teams/schedule/records';
import { hourMs, later } from '../../time';

export const replyLabels = { ...answerLabels, unanswered: 'No answer' } as const;

export type Reply = Answer | 'unanswered';

export const getReply = (event: TeamEvent, childId: string): Reply =>
  event.answers[childId] ?? 'unanswered';

export function countReplies(event: TeamEvent, childIds: readonly string[]): Record<Reply, number> {
  const counts = { going: 0, maybe: 0, notGoing: 0, unanswered: 0 };
  for (const childId of childIds) counts[getReply(event, childId)] += 1;
  return counts;
}

/** `8 going · 1 maybe · 3 no answer`. */
export const formatHeadcount = (counts: Record<Reply, number>): string =>
  (Object.keys(replyLabels) as Reply[])
    .filter((reply) => counts[reply] > 0)
    .map((reply) => `${counts[reply]} ${replyLabels[reply].toLowerCase()}`)
    .join(' · ');

/** When families were nudged, if that was within the hour. Until it passes, they are left alone. */
export const getRecentNudgeTime = ({ nudgedAt }: TeamEvent, now: Date): Date | null =>
  nudgedAt && now < later(nudgedAt, hourMs) ? nudgedAt : null;
