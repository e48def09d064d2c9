/** The two functions that bench/calls.bench.ts needs inside the Functions emulator. */
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { db } from '../../functions/core/store';

/** Reads one document and writes it. */
export const devBaselineCall = onCall(async () => {
  const document = db.doc('devBaseline/counter');
  const callCount = Number((await document.get()).get('callCount') ?? 0);
  await document.set({ callCount: callCount + 1 });
});

/** The emulator delivers events in order, so a deleted marker shows that earlier ones have run. */
export const onDevMarkerCreated = onDocumentCreated('devMarkers/{id}', ({ data }) =>
  data?.ref.delete(),
);
