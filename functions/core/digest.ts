import { createHash } from 'node:crypto';

/** SHA-256 in hex: how codes and tokens are stored, and how any key becomes a document id. */
export const digest = (secret: string): string => createHash('sha256').update(secret).digest('hex');
