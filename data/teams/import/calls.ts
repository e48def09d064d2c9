import { z } from 'zod';
import { maxPlayers } from '../../../domain/teams/roster';
import { replies } from '../../callSpec';
import { email, id } from '../../fields';
import { invitee, maxInviteesPerHour, playerFields } from '../calls';
import { eventFields, score } from '../schedule/eventFields';
import { maxImportRows } from './limits';

const maxEmailsPerPlayer = 10;

export const importedEvent = z.object({
  fields: eventFields,
  /** False when `fields.allDay` comes from an empty time cell. */
  hasStartTime: z.boolean().default(true),
  /** False when `fields.endTime` comes from the default length and not from the file. */
  hasEndTime: z.boolean(),
  /** Null when the file does not state it. */
  status: z.enum(['scheduled', 'cancelled']).nullable(),
  result: score.nullable(),
  /** True for a 0-0 that is not marked as a tie. League software exports that for unplayed games. */
  hasPlaceholderScore: z.boolean().default(false),
});

export type ImportedEvent = z.output<typeof importedEvent>;

export const importedPlayer = playerFields.extend({
  birthYear: z.int().min(2000).max(2100).nullable(),
  emails: z
    .array(email)
    .max(maxEmailsPerPlayer, `A player can have up to ${maxEmailsPerPlayer} email addresses.`),
});

export type ImportedPlayer = z.output<typeof importedPlayer>;

export interface ImportResult {
  addedCount: number;
  changedCount: number;
  invitationCount?: number;
}

export const importCalls = {
  importSchedule: replies<ImportResult>().takes(
    z.object({
      teamId: id,
      events: z.array(importedEvent).min(1).max(maxImportRows),
      /** Whether a row updates a stored event that differs in date, time or opponent. */
      updateSimilar: z.boolean().default(true),
      tellFamilies: z.boolean().default(true),
    }),
  ),
  importRoster: replies<ImportResult>().takes(
    z.object({
      teamId: id,
      /** Prefix of new players' ids, so that concurrent retries create each player once. */
      importId: id.max(100),
      players: z.array(importedPlayer).min(1).max(maxPlayers),
      /** The addresses in `players` to invite. */
      invitees: z
        .array(invitee.pick({ email: true, token: true }))
        .max(
          maxInviteesPerHour,
          `Invite up to ${maxInviteesPerHour} addresses an hour. Leave out some lines for now.`,
        )
        .default([]),
    }),
  ),
};
