import { z } from 'zod';
import { takes } from '../callSpec';
import { id, keyOf, mediaUrl, requiredText, text } from '../fields';
import { deliveryFileLimit, formatSizeError, maxCaptionLength } from './limits';
import { mediaTypeLabels } from './records';

const notMediaMessage = 'Choose a photo or a video.';

const storedFile = z.object({
  type: keyOf(mediaTypeLabels, notMediaMessage),
  url: mediaUrl,
  thumbnailUrl: mediaUrl.nullable(),
  name: requiredText(255, 'That file has no name.'),
  mimeType: z.string().regex(/^(image|video)\/[\w.+-]{1,80}$/, notMediaMessage),
  bytes: z
    .int()
    .min(1, 'That file is empty.')
    .max(deliveryFileLimit.maxBytes, formatSizeError(deliveryFileLimit)),
  seconds: z.int().min(0).max(86_400).nullable(),
});

export type StoredFile = z.output<typeof storedFile>;

export const captionFields = z.object({ caption: text(maxCaptionLength) });

export const mediaCalls = {
  deliverFile: takes(storedFile.extend({ itemId: id, bookingId: id })),
  captionDeliveredFile: takes(captionFields.extend({ itemId: id })),
  removeMediaItem: takes(z.object({ itemId: id })),
};
