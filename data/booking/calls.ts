import { z } from 'zod';
import { unique } from '../../domain/lists';
import { takes } from '../callSpec';
import { cents, id, instant, keyOf, text } from '../fields';
import { maxCapacity, maxNoteLength, maxPlaceLength, maxSeriesWeeks } from './limits';
import { bookingKindLabels } from './records';

// Shorter than other ids because the thread id and the invoice id are derived from it.
const newBookingId = id.max(100);

const decision = z.enum(['confirm', 'decline']);

export type Decision = z.output<typeof decision>;

export const bookingNote = text(maxNoteLength);

const request = z.object({
  proId: id,
  childIds: z.array(id).min(1, 'Pick at least one child.').max(maxCapacity).transform(unique),
  note: bookingNote.default(''),
  /** The total shown to the family. The call is refused if the computed total differs. */
  quotedCents: cents.optional(),
});

export const bookingCalls = {
  createBooking: takes(
    request.extend({
      bookingId: newBookingId,
      kind: keyOf(bookingKindLabels, 'Pick what to book.'),
      start: instant,
      /** `end`, `place` and `eventId` apply only when `kind` is `media`. */
      end: instant.optional(),
      place: text(maxPlaceLength).default(''),
      eventId: id.nullish(),
    }),
  ),
  createSeries: takes(
    request.extend({
      seriesId: newBookingId,
      starts: z
        .array(instant)
        .min(2, 'Pick at least two weeks.')
        .max(maxSeriesWeeks, `A weekly request runs for up to ${maxSeriesWeeks} weeks.`),
    }),
  ),
  respondBooking: takes(z.object({ bookingId: id, decision })),
  respondSeries: takes(z.object({ seriesId: id, decision })),
  cancelBooking: takes(z.object({ bookingId: id, andLaterWeeks: z.boolean().default(false) })),
  decideLateFee: takes(z.object({ bookingId: id, lateFee: z.enum(['kept', 'waived']) })),
  requestMove: takes(z.object({ bookingId: id, start: instant })),
  /** `start` identifies the move that the pro saw; the family may have replaced it since. */
  respondMove: takes(z.object({ bookingId: id, start: instant, decision })),
  withdrawMove: takes(z.object({ bookingId: id })),
  setAutoConfirm: takes(z.object({ parentId: id, on: z.boolean() })),
  setSeatAlert: takes(
    z.object({
      proId: id,
      start: instant,
      seats: z.int().min(1).max(maxCapacity).default(1),
      on: z.boolean(),
    }),
  ),
};
